-- What the first release stored after two runs, a week apart, with two members. Later releases must leave it as it is.
INSERT INTO adverts (id, source_id, ref, listing_id, fingerprint, url, deal, type, price_thb, rent_period, bedrooms, area_m2, city, area_name, title_th, title_en, description, bathrooms, facilities, area_name_th, lat, lng, approximate, photos, posted_at, expires_at, first_seen_at, confirmed_at, link_confirmed_at, inactive_at, inactive_reason, standing, held_at, moved_from, cell) VALUES
  (3, 1, 'B3', 'bd8e88bc-8fd9-8334-a21e-e96e34d855e1', 'GG9j6jmxdcJE', NULL, 'rent', 'condo', 23000, 'month', 2, 60, 'Phuket', 'Kathu', NULL, 'Condo 3', '', NULL, '{pool}', 'กะทู้', 7.9030000000000005, 98.33, false, '{}', NULL, NULL, '2026-12-07 20:00:00+00', NULL, NULL, NULL, NULL, 'listed', NULL, NULL, 37467340839),
  (4, 1, 'B4', 'b31ed16f-05a3-87b6-aa57-7721fb5dc60e', 'Go1lmCtPpZX0', NULL, 'rent', 'condo', 24000, 'month', 2, 60, 'Phuket', 'Kathu', NULL, 'Condo 4', '', NULL, '{pool}', 'กะทู้', 7.904, 98.33, false, '{}', NULL, NULL, '2026-12-07 20:00:00+00', NULL, NULL, NULL, NULL, 'listed', NULL, NULL, 37467865127),
  (5, 1, 'B5', '91831166-aa3b-8d82-abfa-61428b9783e9', '_h5UVNILUOaA', NULL, 'rent', 'condo', 25000, 'month', 2, 60, 'Phuket', 'Kathu', NULL, 'Condo 5', '', NULL, '{pool}', 'กะทู้', 7.905, 98.33, false, '{}', NULL, NULL, '2026-12-07 20:00:00+00', NULL, NULL, NULL, NULL, 'listed', NULL, NULL, 37468127271),
  (2, 1, 'B2', '90124924-d32e-8ef5-af6e-09c210a0f15e', 'bb6sNuDW4vnO', NULL, 'rent', 'condo', 19000, 'month', 2, 60, 'Phuket', 'Kathu', NULL, 'Condo 2', '', NULL, '{pool}', 'กะทู้', 7.902, 98.33, false, '{}', NULL, NULL, '2026-12-07 20:00:00+00', NULL, NULL, NULL, NULL, 'listed', NULL, NULL, 37467078695),
  (6, 1, 'B6', 'a071c13d-519d-8efb-aaac-59d7ea3a56bd', 'lrv9eHpXE90P', NULL, 'rent', 'condo', 26000, 'month', 2, 60, 'Phuket', 'Kathu', NULL, 'Condo 6', '', NULL, '{pool}', 'กะทู้', 7.906000000000001, 98.33, false, '{}', NULL, NULL, '2026-12-14 20:00:00+00', NULL, NULL, NULL, NULL, 'listed', NULL, NULL, 37468651559),
  (1, 1, 'B1', 'e5a852de-105f-82bb-a793-73970bd9d6b6', '6xntwGhSd1CQ', NULL, 'rent', 'condo', 21000, 'month', 2, 60, 'Phuket', 'Kathu', NULL, 'Condo 1', '', NULL, '{pool}', 'กะทู้', 7.901000000000001, 98.33, false, '{}', NULL, NULL, '2026-12-07 20:00:00+00', '2026-12-07 20:00:00+00', NULL, '2026-12-14 20:00:00+00', 'removed', 'removed', NULL, NULL, 37466554407);
INSERT INTO catalogue (id, revision) VALUES
  (true, 7);
INSERT INTO listings (id, advert_id, first_seen_at, new_at, inactive_at, inactive_reason, revision) VALUES
  ('bd8e88bc-8fd9-8334-a21e-e96e34d855e1', 3, '2026-12-07 20:00:00+00', NULL, NULL, NULL, 1),
  ('b31ed16f-05a3-87b6-aa57-7721fb5dc60e', 4, '2026-12-07 20:00:00+00', NULL, NULL, NULL, 1),
  ('91831166-aa3b-8d82-abfa-61428b9783e9', 5, '2026-12-07 20:00:00+00', NULL, NULL, NULL, 1),
  ('90124924-d32e-8ef5-af6e-09c210a0f15e', 2, '2026-12-07 20:00:00+00', NULL, NULL, NULL, 4),
  ('a071c13d-519d-8efb-aaac-59d7ea3a56bd', 6, '2026-12-14 20:00:00+00', '2026-12-14 20:00:00+00', NULL, NULL, 5),
  ('e5a852de-105f-82bb-a793-73970bd9d6b6', 1, '2026-12-07 20:00:00+00', NULL, '2026-12-14 20:00:00+00', 'removed', 7);
INSERT INTO users (id, auth_subject, display_name, language, favourite_areas, push_token, created_at) VALUES
  ('5f5e6dcb-263e-4d99-ae21-747144d36079', 'sample:Alex', 'Alex', 'system', '{}', NULL, '2026-12-08 05:00:00+00'),
  ('45f58a0a-8330-4d54-8328-43e0db9ad419', 'sample:Nok', 'Nok', 'th', '{Kathu}', NULL, '2026-12-08 05:00:00+00');
INSERT INTO chat_threads (id, user_id, title, preview, context_listing_id, topic, created_at, updated_at) VALUES
  ('4a5d87ca-517e-4f99-b3af-816bd23e0b11', '45f58a0a-8330-4d54-8328-43e0db9ad419', 'condo for rent in Kathu under 22k', 'I found 2 listings of condos for rent in Kathu, up to 22,000 THB a month.', NULL, '{"sort": "newest", "filters": {"deal": "rent", "areas": ["Kathu"], "types": ["condo"], "cities": [], "priceMax": 22000, "facilities": []}, "focusId": null, "seenIds": ["e5a852de-105f-82bb-a793-73970bd9d6b6", "90124924-d32e-8ef5-af6e-09c210a0f15e"], "shownIds": ["e5a852de-105f-82bb-a793-73970bd9d6b6", "90124924-d32e-8ef5-af6e-09c210a0f15e"]}', '2026-12-08 05:01:00+00', '2026-12-08 05:01:00+00');
INSERT INTO chat_messages (id, "position", thread_id, role, text, cited_listing_ids, send_id, created_at) OVERRIDING SYSTEM VALUE VALUES
  ('9d5f4e13-c576-4372-ba56-719df8410943', 1, '4a5d87ca-517e-4f99-b3af-816bd23e0b11', 'user', 'condo for rent in Kathu under 22k', '{}', NULL, '2026-12-08 05:01:00+00'),
  ('c6f875bf-8074-421a-82b9-a0a125271ea7', 2, '4a5d87ca-517e-4f99-b3af-816bd23e0b11', 'assistant', 'I found 2 listings of condos for rent in Kathu, up to 22,000 THB a month.', '{e5a852de-105f-82bb-a793-73970bd9d6b6,90124924-d32e-8ef5-af6e-09c210a0f15e}', NULL, '2026-12-08 05:01:00+00');
INSERT INTO heart_taps (user_id, listing_id, tapped_at, saved_at, saved_price_thb, saved_rent_period) VALUES
  ('45f58a0a-8330-4d54-8328-43e0db9ad419', 'e5a852de-105f-82bb-a793-73970bd9d6b6', '2026-12-08 05:00:00+00', '2026-12-08 05:00:00+00', 21000, 'month'),
  ('45f58a0a-8330-4d54-8328-43e0db9ad419', '90124924-d32e-8ef5-af6e-09c210a0f15e', '2026-12-08 05:01:00+00', '2026-12-08 05:01:00+00', 22000, 'month');
INSERT INTO listing_history (id, listing_id, kind, reason, at, until, revision, deal, type, price_thb, rent_period, bedrooms, area_m2, city, area_name, price_before) OVERRIDING SYSTEM VALUE VALUES
  (3, 'bd8e88bc-8fd9-8334-a21e-e96e34d855e1', 'seen', NULL, '2026-12-07 20:00:00+00', NULL, 1, 'rent', 'condo', 23000, 'month', 2, 60, 'Phuket', 'Kathu', NULL),
  (4, 'b31ed16f-05a3-87b6-aa57-7721fb5dc60e', 'seen', NULL, '2026-12-07 20:00:00+00', NULL, 1, 'rent', 'condo', 24000, 'month', 2, 60, 'Phuket', 'Kathu', NULL),
  (5, '91831166-aa3b-8d82-abfa-61428b9783e9', 'seen', NULL, '2026-12-07 20:00:00+00', NULL, 1, 'rent', 'condo', 25000, 'month', 2, 60, 'Phuket', 'Kathu', NULL),
  (6, '90124924-d32e-8ef5-af6e-09c210a0f15e', 'price', NULL, '2026-12-14 20:00:00+00', NULL, 4, 'rent', 'condo', 19000, 'month', 2, 60, 'Phuket', 'Kathu', 22000),
  (2, '90124924-d32e-8ef5-af6e-09c210a0f15e', 'seen', NULL, '2026-12-07 20:00:00+00', '2026-12-14 20:00:00+00', 1, 'rent', 'condo', 22000, 'month', 2, 60, 'Phuket', 'Kathu', NULL),
  (7, 'a071c13d-519d-8efb-aaac-59d7ea3a56bd', 'seen', NULL, '2026-12-14 20:00:00+00', NULL, 5, 'rent', 'condo', 26000, 'month', 2, 60, 'Phuket', 'Kathu', NULL),
  (8, 'e5a852de-105f-82bb-a793-73970bd9d6b6', 'gone', 'removed', '2026-12-14 20:00:00+00', NULL, 7, 'rent', 'condo', 21000, 'month', 2, 60, 'Phuket', 'Kathu', NULL),
  (1, 'e5a852de-105f-82bb-a793-73970bd9d6b6', 'seen', NULL, '2026-12-07 20:00:00+00', '2026-12-14 20:00:00+00', 1, 'rent', 'condo', 21000, 'month', 2, 60, 'Phuket', 'Kathu', NULL);
INSERT INTO match_rounds (id, revision, matched_at, finished) OVERRIDING SYSTEM VALUE VALUES
  (1, 2, '2026-12-07 20:00:00+00', true),
  (2, 7, '2026-12-14 20:00:00+00', true);
INSERT INTO member_quotas (user_id, kind, day, used) VALUES
  ('45f58a0a-8330-4d54-8328-43e0db9ad419', 'chat', '2026-12-08', 1);
INSERT INTO pulse_snapshots (place, segment, week_start, deal, city, area_name, figures) VALUES
  ('Phuket', '/', '2026-12-07', 'rent', 'Phuket', '', '{"medianPriceThb":23000,"changePct":null,"listingCount":5,"newCount":0,"removedCount":0,"activeCount":5,"lowerQuartileThb":22000,"upperQuartileThb":24000,"medianPerM2Thb":383,"perM2Count":5,"likeForLikePct":null,"likeForLikeCount":0,"priceCutPct":0,"medianDaysListed":null,"daysListedCount":0}'),
  ('Phuket', 'condo/', '2026-12-07', 'rent', 'Phuket', '', '{"medianPriceThb":23000,"changePct":null,"listingCount":5,"newCount":0,"removedCount":0,"activeCount":5,"lowerQuartileThb":22000,"upperQuartileThb":24000,"medianPerM2Thb":383,"perM2Count":5,"likeForLikePct":null,"likeForLikeCount":0,"priceCutPct":0,"medianDaysListed":null,"daysListedCount":0}'),
  ('Phuket', '/2', '2026-12-07', 'rent', 'Phuket', '', '{"medianPriceThb":23000,"changePct":null,"listingCount":5,"newCount":0,"removedCount":0,"activeCount":5,"lowerQuartileThb":22000,"upperQuartileThb":24000,"medianPerM2Thb":383,"perM2Count":5,"likeForLikePct":null,"likeForLikeCount":0,"priceCutPct":0,"medianDaysListed":null,"daysListedCount":0}'),
  ('Phuket', 'condo/2', '2026-12-07', 'rent', 'Phuket', '', '{"medianPriceThb":23000,"changePct":null,"listingCount":5,"newCount":0,"removedCount":0,"activeCount":5,"lowerQuartileThb":22000,"upperQuartileThb":24000,"medianPerM2Thb":383,"perM2Count":5,"likeForLikePct":null,"likeForLikeCount":0,"priceCutPct":0,"medianDaysListed":null,"daysListedCount":0}'),
  ('Kathu', '/', '2026-12-07', 'rent', 'Phuket', 'Kathu', '{"medianPriceThb":23000,"changePct":null,"listingCount":5,"newCount":0,"removedCount":0,"activeCount":5,"lowerQuartileThb":22000,"upperQuartileThb":24000,"medianPerM2Thb":383,"perM2Count":5,"likeForLikePct":null,"likeForLikeCount":0,"priceCutPct":0,"medianDaysListed":null,"daysListedCount":0}'),
  ('Kathu', 'condo/', '2026-12-07', 'rent', 'Phuket', 'Kathu', '{"medianPriceThb":23000,"changePct":null,"listingCount":5,"newCount":0,"removedCount":0,"activeCount":5,"lowerQuartileThb":22000,"upperQuartileThb":24000,"medianPerM2Thb":383,"perM2Count":5,"likeForLikePct":null,"likeForLikeCount":0,"priceCutPct":0,"medianDaysListed":null,"daysListedCount":0}'),
  ('Kathu', '/2', '2026-12-07', 'rent', 'Phuket', 'Kathu', '{"medianPriceThb":23000,"changePct":null,"listingCount":5,"newCount":0,"removedCount":0,"activeCount":5,"lowerQuartileThb":22000,"upperQuartileThb":24000,"medianPerM2Thb":383,"perM2Count":5,"likeForLikePct":null,"likeForLikeCount":0,"priceCutPct":0,"medianDaysListed":null,"daysListedCount":0}'),
  ('Kathu', 'condo/2', '2026-12-07', 'rent', 'Phuket', 'Kathu', '{"medianPriceThb":23000,"changePct":null,"listingCount":5,"newCount":0,"removedCount":0,"activeCount":5,"lowerQuartileThb":22000,"upperQuartileThb":24000,"medianPerM2Thb":383,"perM2Count":5,"likeForLikePct":null,"likeForLikeCount":0,"priceCutPct":0,"medianDaysListed":null,"daysListedCount":0}');
INSERT INTO pulse_weeks (week_start, build, all_read, went_stale, last_event_id) OVERRIDING SYSTEM VALUE VALUES
  ('2026-12-07', 1, true, false, 8);
INSERT INTO sessions (id, user_id, generation, advanced_at, push_token, created_at) VALUES
  ('b61ff095-df5d-46e2-95c7-22d37053054f', '45f58a0a-8330-4d54-8328-43e0db9ad419', 0, now(), NULL, '2026-12-08 05:00:00+00'),
  ('58ea4f0c-000a-4e6c-9a97-82171dec4279', '5f5e6dcb-263e-4d99-ae21-747144d36079', 0, now(), NULL, '2026-12-08 05:00:00+00');
INSERT INTO refresh_tokens (hash, session_id, generation) VALUES
  ('G232Ckl5fu12nmLmyVIcL536rPlb8zqVjfBLs04ChhY', 'b61ff095-df5d-46e2-95c7-22d37053054f', 1),
  ('A294kHb3Y-48Se9u-RTHpW1ZhB0avYnjPJIRLWNUZto', '58ea4f0c-000a-4e6c-9a97-82171dec4279', 1);
INSERT INTO round_listings (round_id, "position", listing_id) VALUES
  (2, 0, 'a071c13d-519d-8efb-aaac-59d7ea3a56bd');
INSERT INTO runs (id, at, started_at, finished_at) OVERRIDING SYSTEM VALUE VALUES
  (1, '2026-12-07 20:00:00+00', '2026-12-07 20:00:00+00', '2026-12-07 20:00:00.189+00'),
  (2, '2026-12-14 20:00:00+00', '2026-12-14 20:00:00+00', '2026-12-14 20:00:00.077+00');
INSERT INTO saved_listings (user_id, listing_id, saved_at) VALUES
  ('45f58a0a-8330-4d54-8328-43e0db9ad419', 'e5a852de-105f-82bb-a793-73970bd9d6b6', '2026-12-08 05:00:00+00'),
  ('45f58a0a-8330-4d54-8328-43e0db9ad419', '90124924-d32e-8ef5-af6e-09c210a0f15e', '2026-12-08 05:01:00+00');
INSERT INTO saved_revisions (user_id, revision) VALUES
  ('45f58a0a-8330-4d54-8328-43e0db9ad419', 2);
INSERT INTO source_reads (id, source_id, at, outcome, error, refusals) OVERRIDING SYSTEM VALUE VALUES
  (1, 1, '2026-12-07 20:00:00+00', 'good', NULL, '[]'),
  (2, 1, '2026-12-14 20:00:00+00', 'good', NULL, '[]');
INSERT INTO sources (id, portal, origin, last_good_read_at, last_read_failed, imported_at, validator, links_per_second) OVERRIDING SYSTEM VALUE VALUES
  (1, 'Baan Dee', NULL, '2026-12-14 20:00:00+00', false, '2026-12-07 20:00:00+00', NULL, NULL);
INSERT INTO watches (id, user_id, name, filters, notify, active, since_revision, viewed_round_id, last_viewed_at, created_at) VALUES
  ('6b4228a3-5c7a-470e-8a7a-6cc0d86e5334', '45f58a0a-8330-4d54-8328-43e0db9ad419', 'คอนโดกะทู้', '{"deal": "rent", "areas": [], "types": ["condo"], "cities": ["Phuket"], "priceMax": 30000, "facilities": []}', true, true, 2, 0, '2026-12-08 05:01:00+00', '2026-12-08 05:01:00+00');
INSERT INTO watch_matches (id, watch_id, round_id, positions, count, alert_due) VALUES
  ('9622c69a-b8ce-4e69-86f7-ba065e68c76a', '6b4228a3-5c7a-470e-8a7a-6cc0d86e5334', 2, '\x01000000', 1, true);
SELECT setval('adverts_id_seq', 6, true);
SELECT setval('chat_messages_position_seq', 2, true);
SELECT setval('listing_history_id_seq', 8, true);
SELECT setval('match_rounds_id_seq', 2, true);
SELECT setval('pulse_weeks_build_seq', 1, true);
SELECT setval('runs_id_seq', 2, true);
SELECT setval('source_reads_id_seq', 2, true);
SELECT setval('sources_id_seq', 2, true);
