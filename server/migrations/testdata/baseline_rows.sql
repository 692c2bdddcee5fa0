-- Rows for every table of schema version 8. get_id derives a stable UUID from a label.
CREATE FUNCTION get_id(label text) RETURNS uuid RETURN md5(label)::uuid;

INSERT INTO users (id, email, password_hash, display_name, org, job_title, language, points_balance, agreed_at, created_at)
VALUES (get_id('user'), 'ada@example.org', 'hash', 'Ada', '酶工程研究所', 'Postdoc', 'zh', 96, now(), now());
INSERT INTO sessions (id, user_id, last_used_at)
VALUES (get_id('session'), get_id('user'), now());
INSERT INTO sign_in_codes (email_hash, code_hash, attempt_count, sent_at)
VALUES ('\x01', '\x02', 1, now());
INSERT INTO attempt_counters (email_hash, action, attempt_count, expires_at)
VALUES ('\x01', 'code', 1, now());
INSERT INTO points_entries (id, user_id, delta, reason, ref_id, conversation_id, tool_call_count, created_at)
VALUES (get_id('credit'), get_id('user'), 100, 'signup', '', NULL, NULL, now()),
    (get_id('charge'), get_id('user'), -3, 'chat', get_id('done turn')::text, get_id('conversation'), 1, now());
INSERT INTO points_reservations (message_id, user_id, amount)
VALUES (get_id('running turn'), get_id('user'), 1);

INSERT INTO devices (id, session_id, token)
VALUES (get_id('device'), get_id('session'), 'ExponentPushToken[a]');
INSERT INTO pending_pushes (id, device_id, title, body, target, attempt_count, due_at, created_at)
VALUES (get_id('push'), get_id('device'), '订单 FW-1001', '已受理', jsonb_build_object('orderId', get_id('order')), 1, now(), now());
INSERT INTO push_tickets (id, device_id, created_at)
VALUES ('ticket', get_id('device'), now());

INSERT INTO folders (id, owner_id, name, name_key)
VALUES (get_id('folder'), get_id('user'), 'Variants', 'variants');
INSERT INTO files (id, owner_id, folder_id, name, name_key, search_text, category, tags, size_bytes, mime, state, created_at)
VALUES (get_id('file'), get_id('user'), get_id('folder'), 'GFP.fa', 'gfp.fa', 'gfp.fa wt', 'sequence', '["WT"]', 16,
    'text/x-fasta', 'active', now());
INSERT INTO uploads (id, owner_id, name, category, size_bytes, received_bytes, expires_at)
VALUES (get_id('upload'), get_id('user'), 'plate.csv', 'wetlab', 10, 4, now());
INSERT INTO file_links (file_id, record_id, kind, order_name, order_number, service)
VALUES (get_id('file'), get_id('order'), 'order', 'GFP', 'FW-1001', 'purification');
INSERT INTO object_removals (object_key)
VALUES (get_id('deleted file'));

INSERT INTO conversations (id, owner_id, title, has_default_title, last_message, last_message_at)
VALUES (get_id('conversation'), get_id('user'), 'GFP', false, 'And its pI?', now());
INSERT INTO turns (id, user_message_id, conversation_id, owner_id, created_at, question, attachment_file_ids, language,
    status, points_charged, answer, tool_results, labeled_sequences)
VALUES (get_id('done turn'), get_id('first question'), get_id('conversation'), get_id('user'), now(), 'Its mass?',
        jsonb_build_array(get_id('file')), 'en', 'done', 3, '{"text": "26.9 kDa\u0000"}', '[]', '[]'),
    (get_id('running turn'), get_id('second question'), get_id('conversation'), get_id('user'), now(), 'And its pI?',
        '[]', 'en', 'running', 0, '{}', NULL, NULL);
INSERT INTO search_entries (conversation_id, terms)
VALUES (get_id('conversation'), 'its mass');

INSERT INTO orders (id, owner_id, name, service, sequence, seq_type, host, vector, sites, optimizes_codons,
    keeps_c_terminal_tag, expression_conditions, purification, delivery, attachment_file_ids, status, created_at)
VALUES (get_id('order'), get_id('user'), 'GFP', 'purification', 'MSKGEELFTGVVPILVELDGDVNGHKFSVS', 'protein', 'bl21-de3',
    'pet-28a', '["NdeI", "XhoI"]', true, true,
    '{"temperatureC": 18, "inducer": "IPTG", "inducerConc": "0.5 mM", "hours": 16}',
    '{"method": "ni_nta", "tag": "His6", "buffer": "PBS pH 7.4", "purityTargetPct": 90}',
    '{"amount": "1 mg", "format": "liquid", "deadline": "2030-01-31"}',
    jsonb_build_array(get_id('file')), 'accepted', now());
INSERT INTO order_timeline_entries (order_id, status, note, created_at)
VALUES (get_id('order'), 'submitted', '', now()), (get_id('order'), 'accepted', 'Quote agreed.', now());

INSERT INTO consultations (id, owner_id, topic, mode, status, question_excerpt, needs_reply, preferred_slots,
    meeting_at, meeting_link, attachment_file_ids, created_at, updated_at)
VALUES (get_id('consultation'), get_id('user'), 'protocol', 'meeting', 'scheduled', 'Why is GFP insoluble?', false,
    '["2030-01-31T09:00:00Z"]', '2030-01-31T09:00:00Z', 'https://meet.example.org/room', '[]', now(), now());
INSERT INTO consult_messages (id, consultation_id, author_role, text, created_at)
VALUES (get_id('question'), get_id('consultation'), 'user', 'Why is GFP insoluble? 如何避免包涵体？', now()),
    (get_id('reply'), get_id('consultation'), 'staff', 'Try 18 °C.', now());

INSERT INTO feedback (id, user_id, text, screenshot_file_id, created_at)
VALUES (get_id('feedback'), get_id('user'), 'Please add 50 points.', get_id('file'), now());

INSERT INTO catalog_entries (accession, detail_level, annotation_count, annotations, identifiers, tags,
    primary_name_vector, name_vector, text_vector, taxon_vector, pathway_vector, ligand_vector, imported_ph, sequence)
VALUES ('P00698', 1, 1, '{"name": "Lysozyme C"}', '{p00698}', '{}', 'lysozym', 'lysozym', 'lysozym', 'gallus', '', '', 6,
    'MRSLLILVLCFLPLAALGKVFGRCELAAAM');
UPDATE catalog_state SET revision = 1, entry_count = 1;
