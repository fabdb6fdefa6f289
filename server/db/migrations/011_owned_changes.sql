-- A change to an agent's work says whose it is and where, so that a pull passes over colleagues' without reading them.
ALTER TABLE changes ADD COLUMN agent_id TEXT;
ALTER TABLE changes ADD COLUMN outlet_id TEXT;

UPDATE changes SET agent_id = r.agent_id FROM route_plans r
WHERE entity = 'route' AND r.org_id = changes.org_id AND r.id = changes.id;
UPDATE changes SET agent_id = r.agent_id, outlet_id = r.outlet_id FROM visits r
WHERE entity = 'visit' AND r.org_id = changes.org_id AND r.id = changes.id;
UPDATE changes SET agent_id = r.agent_id, outlet_id = r.outlet_id FROM orders r
WHERE entity = 'order' AND r.org_id = changes.org_id AND r.id = changes.id;

CREATE VIEW changed_work AS SELECT org_id, entity, id, agent_id, outlet_id FROM changes;
CREATE TRIGGER count_work INSTEAD OF INSERT ON changed_work BEGIN
  DELETE FROM changes WHERE org_id = new.org_id AND entity = new.entity AND id = new.id;
  INSERT INTO changes (org_id, entity, id, agent_id, outlet_id)
  VALUES (new.org_id, new.entity, new.id, new.agent_id, new.outlet_id);
END;

DROP TRIGGER route_added;
CREATE TRIGGER route_added AFTER INSERT ON route_plans BEGIN
  INSERT INTO changed_work VALUES (new.org_id, 'route', new.id, new.agent_id, NULL);
END;

DROP TRIGGER route_changed;
CREATE TRIGGER route_changed AFTER UPDATE ON route_plans BEGIN
  INSERT INTO changed_work VALUES (new.org_id, 'route', new.id, new.agent_id, NULL);
END;

DROP TRIGGER visit_added;
CREATE TRIGGER visit_added AFTER INSERT ON visits BEGIN
  INSERT INTO changed_work VALUES (new.org_id, 'visit', new.id, new.agent_id, new.outlet_id);
END;

DROP TRIGGER visit_changed;
CREATE TRIGGER visit_changed AFTER UPDATE ON visits BEGIN
  INSERT INTO changed_work VALUES (new.org_id, 'visit', new.id, new.agent_id, new.outlet_id);
END;

DROP TRIGGER order_added;
CREATE TRIGGER order_added AFTER INSERT ON orders BEGIN
  INSERT INTO changed_work VALUES (new.org_id, 'order', new.id, new.agent_id, new.outlet_id);
END;

DROP TRIGGER order_changed;
CREATE TRIGGER order_changed AFTER UPDATE ON orders BEGIN
  INSERT INTO changed_work VALUES (new.org_id, 'order', new.id, new.agent_id, new.outlet_id);
END;

DROP TRIGGER order_document_added;
CREATE TRIGGER order_document_added AFTER INSERT ON order_documents BEGIN
  INSERT INTO changed_work SELECT org_id, 'order', id, agent_id, outlet_id FROM orders
  WHERE org_id = new.org_id AND id = new.order_id;
END;

DROP TRIGGER photo_added;
CREATE TRIGGER photo_added AFTER INSERT ON photos BEGIN
  INSERT INTO changed_work SELECT org_id, 'photo', new.id, agent_id, NULL FROM visits
  WHERE org_id = new.org_id AND id = new.visit_id;
END;

DROP TRIGGER photo_changed;
CREATE TRIGGER photo_changed AFTER UPDATE ON photos BEGIN
  INSERT INTO changed_work SELECT org_id, 'photo', new.id, agent_id, NULL FROM visits
  WHERE org_id = new.org_id AND id = new.visit_id;
END;
