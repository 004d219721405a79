const MAX_EXCERPT_LENGTH = 160;

/** The calendar date of the current row of `businesses`. `$1` is the current time. */
export const BUSINESS_TODAY = '($1::timestamptz AT TIME ZONE businesses.time_zone)::date';

/** A closed supplier's order already has its own item. */
const OPEN_SUPPLIER_ORDERS = `production_orders
  JOIN businesses ON businesses.id = business_id AND businesses.status <> 'closed'`;

const SELECT_QUESTIONS = `
  SELECT 'question', id, order_id, business_id, paused_at,
    json_build_object('text', (
      SELECT left(body, ${MAX_EXCERPT_LENGTH}) FROM messages
      WHERE thread_id = threads.id AND kind = 'question' ORDER BY seq DESC LIMIT 1
    ))
  FROM threads WHERE offer_state = 'asked'`;

/** A quote or an open question is also an unread message, but already has its own item. */
const SELECT_UNREAD_MESSAGES = `
  SELECT CASE WHEN message.urgent THEN 'urgent_message' ELSE 'unread_message' END,
    threads.id, threads.order_id, threads.business_id, coalesce(staff_urgent_since, staff_unread_since),
    json_build_object('text', left(message.body, ${MAX_EXCERPT_LENGTH}))
  FROM thread_chats
  JOIN threads ON threads.id = thread_chats.thread_id
  CROSS JOIN LATERAL (
    SELECT body, urgent FROM messages
    WHERE thread_id = threads.id AND seq > staff_read_seq AND sender_kind = 'supplier'
      AND kind <> 'quote' AND (kind <> 'question' OR threads.offer_state <> 'asked')
      AND (urgent OR staff_urgent_since IS NULL)
    ORDER BY seq DESC LIMIT 1
  ) message
  WHERE staff_unread_since IS NOT NULL`;

const SELECT_CLOSED_SUPPLIER_ORDERS = `
  SELECT 'supplier_closed', thread_id, order_id, business_id, NULL::timestamptz,
    json_build_object('dueDate', due_date)
  FROM production_orders WHERE business_id IN (SELECT id FROM businesses WHERE status = 'closed')`;

const SELECT_QUOTES = `
  SELECT 'quote', threads.id, threads.order_id, threads.business_id, quotes.created_at,
    json_build_object(
      'unitPrice', quotes.unit_price::text, 'currency', quotes.currency, 'priceBasis', quotes.price_basis,
      'quoteId', quotes.id, 'moq', quotes.moq, 'leadDays', quotes.lead_days
    )
  FROM quotes
  JOIN threads ON threads.id = quotes.thread_id
  WHERE quotes.status = 'sent' AND threads.section <> 'closed'`;

const SELECT_SAMPLES = `
  SELECT 'sample', threads.id, threads.order_id, threads.business_id, sample_rounds.submitted_at,
    json_build_object('round', sample_rounds.number)
  FROM sample_rounds
  JOIN threads ON threads.id = sample_rounds.thread_id
  WHERE sample_rounds.status = 'submitted' AND submitted_at >= threads.sent_at AND threads.section <> 'closed'`;

const SELECT_UNTAKEN_ORDERS = `
  SELECT 'untaken_order', id, id, NULL::uuid, (SELECT max(ended_at) FROM threads WHERE order_id = orders.id),
    json_build_object('dueDate', due_date)
  FROM orders
  WHERE status = 'offered'
    AND NOT EXISTS (SELECT FROM threads WHERE order_id = orders.id AND section = 'offered')`;

/** The first condition bounds the index scan for every time zone. */
const SELECT_LATE_STEPS = `
  SELECT 'late_step', thread_id, order_id, business_id, (current_step_date + 1)::timestamp AT TIME ZONE time_zone,
    json_build_object('step', 'step.' || current_step, 'date', current_step_date)
  FROM ${OPEN_SUPPLIER_ORDERS}
  WHERE current_step_date <= $1::timestamptz::date AND current_step_date < ${BUSINESS_TODAY}`;

/** An order with an overdue step already has an item, which shows the same projection. */
const SELECT_PROJECTED_LATE_ORDERS = `
  SELECT 'projected_late', thread_id, order_id, business_id, NULL::timestamptz,
    json_build_object('dueDate', due_date, 'shipDate', earliest_ship_date)
  FROM ${OPEN_SUPPLIER_ORDERS}
  WHERE earliest_ship_date > due_date AND current_step_date >= ${BUSINESS_TODAY}`;

const SELECT_UNACKNOWLEDGED_TECH_PACKS = `
  SELECT 'tech_pack', thread_id, order_id, business_id, unacknowledged_since,
    json_build_object('version', unacknowledged_version)
  FROM ${OPEN_SUPPLIER_ORDERS} WHERE unacknowledged_since IS NOT NULL`;

/** A shortfall can affect several orders, so it applies the staff owner filter `$2` itself. */
const SELECT_STOCK_SHORTFALLS = `
  SELECT 'stock_shortfall', items.id, NULL::uuid, items.business_id, min(variants.changed_at),
    json_build_object('styleNumber', items.style_number, 'qty', sum(shortfalls.qty), 'unit', 'unit.' || items.unit)
  FROM get_stock_shortfalls($1) shortfalls
  JOIN stock_items items ON items.id = shortfalls.item_id
  JOIN stock_variants variants ON variants.id = shortfalls.variant_id
  WHERE $2::uuid IS NULL OR EXISTS (SELECT FROM orders WHERE id = ANY (order_ids) AND staff_owner_id = $2)
  GROUP BY items.id`;

/** An application has no staff owner, so the filter `$2` excludes it. */
const SELECT_APPLICATIONS = `
  SELECT 'application', id, NULL::uuid, id, submitted_at, json_build_object('city', city)
  FROM businesses WHERE status = 'pending_review' AND $2::uuid IS NULL`;

/**
 * Yields `(kind, record_id, order_id, business_id, waiting_since, text_values)`. Each branch starts from
 * an index of open work, so order history adds no cost.
 */
export const SELECT_ATTENTION_SOURCES = [
  SELECT_QUESTIONS,
  SELECT_UNREAD_MESSAGES,
  SELECT_CLOSED_SUPPLIER_ORDERS,
  SELECT_QUOTES,
  SELECT_SAMPLES,
  SELECT_UNTAKEN_ORDERS,
  SELECT_LATE_STEPS,
  SELECT_PROJECTED_LATE_ORDERS,
  SELECT_UNACKNOWLEDGED_TECH_PACKS,
  SELECT_STOCK_SHORTFALLS,
  SELECT_APPLICATIONS,
].join(' UNION ALL ');
