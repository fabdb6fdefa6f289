-- Every sales figure from the raw rows, by the plainest means, sharing nothing with the server's code.
-- The table `asked` holds the request. All organisations are in UTC, and chain names differ only by case.

CREATE TEMP TABLE calendar AS
WITH RECURSIVE days(day) AS (
  SELECT date(today, 'start of month', '-48 months') FROM asked
  UNION ALL SELECT date(day, '+1 day') FROM days, asked WHERE day < date(max(to_month || '-01', today), 'start of month', '+1 month', '-1 day'))
SELECT day, substr(day, 1, 7) AS month FROM days;

CREATE TEMP TABLE months AS SELECT month, min(day) AS first_day, max(day) AS last_day FROM calendar GROUP BY month;

CREATE TEMP TABLE published AS SELECT r.* FROM reports r, asked WHERE r.org_id = supplier AND state = 'published';

CREATE TEMP TABLE chain_names AS
SELECT c.id, lower(coalesce(m.into_name, c.name)) AS name
FROM chains c, asked LEFT JOIN name_merges m ON m.org_id = supplier AND m.kind = 'chain' AND m.name_key = c.name_key;

CREATE TEMP TABLE places AS
SELECT o.*, coalesce(c.name, 'none') AS chain FROM outlets o LEFT JOIN chain_names c ON c.id = o.chain_id, asked
WHERE only_chain IS NULL OR only_chain = coalesce(c.name, 'none');

CREATE TEMP TABLE sellers AS
SELECT d.* FROM asked, (
  SELECT id, 'file' AS kind, org_id, coalesce(end_month, '9999') AS end_month, '' AS after_month
  FROM file_distributors, asked WHERE org_id = supplier
  UNION ALL
  SELECT l.id, 'linked', distributor_org_id, '9999', coalesce(f.end_month, '')
  FROM supply_links l LEFT JOIN file_distributors f ON f.id = l.continues_distributor_id, asked
  WHERE supplier_org_id = supplier AND state = 'active') d
WHERE coalesce(only_seller, d.id) = d.id;

CREATE TEMP TABLE listings AS
SELECT d.id AS seller, p.id AS product_id, p.number, p.sku,
       CASE measure WHEN 'units' THEN 1 WHEN 'cases' THEN 1.0 / units_per_case ELSE price END AS per_unit
FROM sellers d, products p, asked
WHERE p.org_id = supplier AND coalesce(only_sku, sku) = sku
  AND (d.kind = 'file' OR p.id IN (SELECT product_id FROM link_skus WHERE link_id = d.id));

CREATE TEMP TABLE counted_rows AS
SELECT d.id AS seller, d.org_id, s.*
FROM sellers d JOIN published r ON r.distributor_id = d.id JOIN report_sales s ON s.report_number = r.number
WHERE substr(s.day, 1, 7) <= d.end_month AND NOT EXISTS (
  SELECT 1 FROM published newer WHERE newer.distributor_id = d.id AND newer.kind = 'sales' AND newer.overlap = 'replace'
    AND newer.publish_order > r.publish_order AND s.day BETWEEN newer.from_day AND newer.to_day);

CREATE TEMP TABLE sales_in_any_chain AS
SELECT s.seller, s.day, o.id AS outlet, l.sku, s.qty, s.qty * per_unit AS volume
FROM counted_rows s
JOIN outlets o ON o.org_id = s.org_id AND o.number = s.outlet_number
JOIN listings l ON l.seller = s.seller AND l.number = s.product_number
UNION ALL
SELECT d.id, r.sale_day, r.outlet_id, l.sku, s.qty, s.qty * per_unit
FROM sellers d
JOIN orders r ON r.org_id = d.org_id AND r.state IN ('approved', 'delivered') AND substr(r.sale_day, 1, 7) > d.after_month
JOIN order_lines s ON s.org_id = r.org_id AND s.order_id = r.id
JOIN products copy ON copy.org_id = s.org_id AND copy.id = s.product_id
JOIN listings l ON l.seller = d.id AND l.product_id = copy.supplier_product_id;

CREATE TEMP TABLE sales AS SELECT * FROM sales_in_any_chain WHERE outlet IN (SELECT id FROM places);

-- The days that each distributor has reported.
CREATE TEMP TABLE covered AS
SELECT d.id AS seller, c.* FROM sellers d
JOIN published r ON r.distributor_id = d.id AND r.kind = 'sales'
JOIN calendar c ON c.day BETWEEN r.from_day AND r.to_day AND c.month <= d.end_month
UNION
SELECT d.id, c.* FROM asked, sellers d
JOIN (SELECT org_id, substr(min(sale_day), 1, 7) AS month FROM orders WHERE state IN ('approved', 'delivered') GROUP BY 1) first
  ON first.org_id = d.org_id
JOIN calendar c ON c.month >= first.month AND c.month > d.after_month AND c.day <= today
WHERE d.id IN (SELECT seller FROM listings);

CREATE INDEX covered_days ON covered (seller, day);

-- Months with no gap of five days, and how many of their days compare: the month in progress only as far as it is reported.
CREATE TEMP TABLE whole_months AS
SELECT seller, month, iif(month = substr(today, 1, 7), substr(max(day), 9), '31') AS days
FROM (SELECT *, substr(day, 9) - 1 - lag(substr(day, 9), 1, 0) OVER (PARTITION BY seller, month ORDER BY day) AS gap
      FROM covered) JOIN months USING (month), asked
GROUP BY seller, month
HAVING max(gap) < 5 AND (month = substr(today, 1, 7) OR julianday(last_day) - julianday(max(day)) < 5);

-- A side is what one set of figures is counted over: the period, the two halves of its comparison, or one month.
CREATE TEMP TABLE windows AS
WITH pairs AS (
  SELECT now.*, before.month AS counterpart FROM asked, whole_months now JOIN whole_months before USING (seller)
  WHERE now.month BETWEEN from_month AND to_month AND before.month = strftime('%Y-%m', now.month || '-01',
    -(SELECT count(*) FROM months WHERE month BETWEEN from_month AND to_month) || ' months')
    AND NOT (now.month = substr(today, 1, 7) AND (seller, before.month) IN (
      SELECT seller, month FROM counted_rows JOIN months ON month = substr(day, 1, 7)
      GROUP BY seller, month HAVING max(day) = first_day OR min(day) = last_day)))
SELECT 'period' AS side, id AS seller, from_month || '-01' AS first_day, to_month || '-31' AS last_day FROM sellers, asked
UNION ALL SELECT 'now', seller, month || '-01', month || '-' || days FROM pairs
UNION ALL SELECT 'before', seller, counterpart || '-01', counterpart || '-' || days FROM pairs
UNION ALL SELECT DISTINCT month, seller, month || '-01', month || '-31' FROM covered;

CREATE TEMP TABLE sold AS
SELECT side, s.* FROM windows w JOIN sales s ON s.seller = w.seller AND s.day BETWEEN w.first_day AND w.last_day;

CREATE TEMP TABLE counting_days AS
SELECT DISTINCT side, seller, min(today, m.last_day) AS day
FROM asked, windows w JOIN sellers d ON d.id = w.seller
JOIN months m ON m.month = CASE WHEN side IN ('period', 'now') THEN to_month
  WHEN side = 'before' THEN strftime('%Y-%m', from_month || '-01', '-1 month') ELSE side END
WHERE (side = 'before' OR EXISTS (SELECT 1 FROM covered c WHERE c.seller = w.seller AND c.day BETWEEN w.first_day AND w.last_day))
  AND d.end_month >= min(substr(today, 1, 7), iif(side = 'before', to_month, m.month));

CREATE TEMP TABLE outlet_facts AS
WITH named AS (SELECT * FROM published r JOIN report_outlets n ON n.report_number = r.number)
SELECT d.id AS seller, o.*,
  EXISTS (SELECT 1 FROM named WHERE distributor_id = d.id AND outlet_number = o.number AND kind = 'outlets') AS listed,
  (SELECT closed FROM named WHERE distributor_id = d.id AND outlet_number = o.number AND closed IS NOT NULL
   ORDER BY publish_order DESC) AS listed_closed,
  (SELECT date(min(first_day), 'start of month') FROM named WHERE distributor_id = d.id AND outlet_number = o.number) AS named_from,
  (SELECT date(min(from_day), 'start of month', '+6 months') FROM published WHERE distributor_id = d.id AND kind = 'sales') AS settled_on,
  (SELECT substr(max(day), 1, 7) FROM counted_rows WHERE seller = d.id AND outlet_number = o.number AND qty > 0) AS last_sale_month
FROM sellers d JOIN places o ON o.org_id = d.org_id AND (d.kind = 'linked' OR o.distributor_id = d.id);

CREATE TEMP TABLE active AS
SELECT side, seller, o.id AS outlet, chain, sku
FROM counting_days JOIN outlet_facts o USING (seller) JOIN listings USING (seller)
WHERE (origin = 'list' OR listed OR (origin = 'app' AND added_on <= day) OR named_from <= day OR named_from < settled_on)
  AND (o.closed_on IS NULL OR day < o.closed_on)
  AND (listed_closed IS NOT 1 OR substr(day, 1, 7) <= last_sale_month)
  AND NOT EXISTS (SELECT 1 FROM outlet_closures c WHERE c.outlet_id = o.id AND c.closed_on <= day AND day < c.reopened_on);

CREATE TEMP TABLE buyers AS SELECT DISTINCT active.* FROM active JOIN sold USING (side, seller, outlet, sku) WHERE qty > 0;

CREATE TEMP TABLE shipped AS
SELECT substr(r.day, 1, 7) AS month, l.sku, r.qty * per_unit AS volume
FROM purchase_receipts r
JOIN purchase_orders o ON o.id = r.purchase_order_id
JOIN products copy ON copy.id = r.product_id
JOIN listings l ON l.seller = o.link_id AND l.product_id = copy.supplier_product_id, asked
WHERE only_chain IS NULL;

CREATE TEMP TABLE shared_photos AS
SELECT lower(k.name) AS category, coalesce(c.name, 'none') AS chain
FROM asked, sellers d
JOIN link_photo_categories shared ON shared.link_id = d.id
JOIN photo_categories k ON k.id = shared.category_id
JOIN photos p ON p.category_id = k.id
LEFT JOIN chain_names c ON c.id = p.chain_id
WHERE substr(p.day, 1, 7) BETWEEN from_month AND to_month AND coalesce(only_chain, chain) = chain;

-- The rate of sale is from the last four reported weeks, stretched back to the first of the month.
CREATE TEMP TABLE recent_days AS
WITH reported AS (
  SELECT c.* FROM sellers d JOIN covered c ON c.seller = d.id
  WHERE d.kind = 'file' OR c.day >= (SELECT min(sale_day) FROM orders WHERE org_id = d.org_id AND state IN ('approved', 'delivered'))),
ends AS (
  SELECT seller, max(day) AS day FROM (
    SELECT seller, day FROM reported
    UNION ALL SELECT seller, last_day FROM asked, whole_months JOIN months USING (month) WHERE month < substr(today, 1, 7))
  GROUP BY seller)
SELECT e.seller, c.day FROM ends e JOIN sellers d ON d.id = e.seller
JOIN calendar c ON c.day BETWEEN date(e.day, '-27 days', 'start of month') AND e.day
WHERE (e.seller, c.day) IN (SELECT seller, day FROM reported)
   OR (d.kind = 'file' AND (e.seller, c.month) IN (SELECT seller, month FROM reported) AND NOT EXISTS (
     SELECT 1 FROM calendar gap WHERE gap.month = c.month AND date(gap.day, '+4 days') <= min(e.day, c.month || '-31')
       AND NOT EXISTS (SELECT 1 FROM covered r WHERE r.seller = e.seller AND r.day BETWEEN gap.day AND date(gap.day, '+4 days'))));

CREATE TEMP TABLE stock_cover AS
WITH levels AS (
  SELECT d.id AS seller, l.sku, s.qty, r.to_day AS day
  FROM asked, sellers d
  JOIN published r ON r.number = (
    SELECT number FROM published WHERE distributor_id = d.id AND kind = 'stock' ORDER BY to_day DESC, publish_order DESC)
  JOIN report_stock s ON s.report_number = r.number
  JOIN listings l ON l.seller = d.id AND l.number = s.product_number
  WHERE d.end_month >= substr(today, 1, 7)
  UNION ALL
  SELECT l.seller, l.sku, max(0, s.qty), date(s.moved_at)
  FROM listings l JOIN supply_links link ON link.id = l.seller AND link.shares_stock
  JOIN products copy ON copy.link_id = link.id AND copy.supplier_product_id = l.product_id
  JOIN stock s ON s.product_id = copy.id)
SELECT *, 1.0 * sold / days AS daily_rate, qty * days / sold AS days_of_cover FROM (
  SELECT *, (SELECT nullif(count(*), 0) FROM recent_days WHERE seller = l.seller) AS days,
    (SELECT max(0, coalesce(sum(qty), 0)) FROM sales_in_any_chain JOIN recent_days USING (seller, day)
     WHERE seller = l.seller AND sku = l.sku) AS sold
  FROM levels l);
