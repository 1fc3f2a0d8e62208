-- Rows in the schema of the first release, for the tests of later migrations.
insert into businesses (name) values ('Juniper');

insert into channels (business_id, kind, platform, external_account_id, account_name, status, supports_delete)
select id, 'telegram_bot', 'telegram', '1', '@juniper_bot', 'connected', true from businesses;

insert into customers (business_id, name) select id, 'Aiko' from businesses;

insert into chats (business_id, channel_id, customer_id, external_chat_id, last_message_at)
select channels.business_id, channels.id, customers.id, '2', now() from channels, customers;

insert into messages (business_id, chat_id, sender, status, body, created_at)
select business_id, id, sender::message_sender, status::message_status, body, now()
from chats, (values
  ('customer', 'delivered', '明日の予約をお願いします'),
  ('ai', 'deleted', ''),
  ('staff', 'pending', 'See you tomorrow!')
) as thread (sender, status, body);

insert into integrations (business_id, kind, provider, status)
select id, 'crm', 'espocrm', 'connected' from businesses;

insert into crm_contact_syncs (customer_id, integration_id, pending_change_count)
select customers.id, integrations.id, 0 from customers, integrations;

-- A booking system's client who was imported after the CRM was connected.
insert into customers (business_id, name, booking_client_id) select id, 'Bea', '7' from businesses;

insert into users (business_id, role, email, password_hash, name)
select id, 'owner', 'nora@example.com', '', 'Nora' from businesses;

-- The hash of the token "first-release-token".
insert into sessions (user_id, token_hash, created_at)
select id, 'HmpUgbBZ1o6_5jVegtSN0KwObxA20yxJejWE_o1-Nzg', now() - interval '1 year' from users;
