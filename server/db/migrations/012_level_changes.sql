-- The stock list that is kept in memory follows these. Phones do not, so they are no change to the product.
CREATE TRIGGER levels_changed AFTER UPDATE OF min_stock, target_stock ON stock BEGIN
  INSERT INTO changed VALUES (new.org_id, 'levels', new.product_id);
END;
