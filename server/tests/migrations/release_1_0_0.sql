-- Rows that release 1.0.0 wrote, from `pg_dump --data-only --column-inserts`. Never edit them.
-- owner@ was renamed, and a later approval carried the qualification's verdict over.
-- employee@ was renamed, had a new qualification approved, and was renamed again.
-- former@ finished a job for a workshop whose owner then deleted their account.
-- rejected@ was never approved.

INSERT INTO users (id, role, email, name, language, password_hash, created_at, deletion_requested_at) VALUES
  ('d27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'reviewer', 'reviewer@example.com', 'Miriam Roth', 'en', '$bcrypt-sha256$v=2,t=2b,r=4$NOSVmjXS/aWNP8sUt63BLu$qwnLuLiE5YAf8d6zNms3XvnicCDPY9O', '2027-01-12 09:00:00.000001+00', NULL),
  ('6d468a81-af72-4dc1-8fae-6807feca4ed7', 'driver', 'driver@example.com', 'Lena Krüger', 'en', '$bcrypt-sha256$v=2,t=2b,r=4$NOSVmjXS/aWNP8sUt63BLu$qwnLuLiE5YAf8d6zNms3XvnicCDPY9O', '2027-01-12 09:00:00.000002+00', NULL),
  ('e7f7dc8b-6c19-4d55-a628-2dd958f5d53a', 'workshop_member', 'rejected@example.com', 'Emre Demir', 'en', '$bcrypt-sha256$v=2,t=2b,r=4$NOSVmjXS/aWNP8sUt63BLu$qwnLuLiE5YAf8d6zNms3XvnicCDPY9O', '2027-01-12 09:00:00.000005+00', NULL),
  ('720cfe8b-e57d-4559-99de-60e44c98d8bd', 'workshop_member', 'owner@example.com', 'Dr. Jonas Weber', 'en', '$bcrypt-sha256$v=2,t=2b,r=4$NOSVmjXS/aWNP8sUt63BLu$qwnLuLiE5YAf8d6zNms3XvnicCDPY9O', '2027-01-12 09:00:00.000003+00', NULL),
  ('05670aab-bec2-4360-b72a-daa35d472d9d', 'workshop_member', 'employee@example.com', 'Piotr', 'en', '$bcrypt-sha256$v=2,t=2b,r=4$NOSVmjXS/aWNP8sUt63BLu$qwnLuLiE5YAf8d6zNms3XvnicCDPY9O', '2027-01-12 09:00:00.000004+00', NULL),
  ('7316a5b0-2c66-442b-8bd5-28e41ce1bbaf', 'workshop_member', 'former@example.com', 'Ewa Kowalska', 'en', '$bcrypt-sha256$v=2,t=2b,r=4$NOSVmjXS/aWNP8sUt63BLu$qwnLuLiE5YAf8d6zNms3XvnicCDPY9O', '2027-01-12 09:00:00.00004+00', NULL),
  ('fe43135b-b6f6-4075-b0bc-e93d650491cc', 'workshop_member', 'fe43135b-b6f6-4075-b0bc-e93d650491cc@deleted.invalid', '', 'en', NULL, '2027-01-12 09:00:00.000039+00', '2027-01-12 09:00:00.000051+00');

INSERT INTO workshops (id, owner_id, name, description, phone, address, postcode, city, lat, lng, radius_km, services, status, available, approved_at, approval_expires_at, rating_sum, rating_count, created_at) VALUES
  ('48b6cc4d-4f21-424a-93b4-73b87845aedd', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'Kfz-Service Spreetal', '', NULL, 'Köpenicker Str. 40', '10179', 'Berlin', 52.52, 13.405, 20, '{tyres}', 'approved', true, '2027-01-12 09:00:00.000003+00', '2030-12-31 23:00:00+00', 4, 1, '2027-01-12 09:00:00.000003+00'),
  ('ff460a72-f09e-4807-98ef-ebdc903026ba', 'fe43135b-b6f6-4075-b0bc-e93d650491cc', '', '', NULL, '', '', '', 0, 0, 20, '{tyres}', 'closed', false, '2027-01-12 09:00:00.000039+00', '2029-12-31 23:00:00+00', 0, 0, '2027-01-12 09:00:00.000039+00');

INSERT INTO workshop_members (id, workshop_id, user_id, status, approval_expires_at, created_at) VALUES
  ('b2c9fd3a-d192-456c-96e2-f9ea34ffbb10', '48b6cc4d-4f21-424a-93b4-73b87845aedd', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'approved', NULL, '2027-01-12 09:00:00.000003+00'),
  ('27c1f3ce-c91e-42dc-bcfc-c13c917f3a73', '48b6cc4d-4f21-424a-93b4-73b87845aedd', '05670aab-bec2-4360-b72a-daa35d472d9d', 'approved', NULL, '2027-01-12 09:00:00.000004+00'),
  ('37dea5d8-6a04-4ab8-99ef-60861eefb795', '48b6cc4d-4f21-424a-93b4-73b87845aedd', 'e7f7dc8b-6c19-4d55-a628-2dd958f5d53a', 'rejected', NULL, '2027-01-12 09:00:00.000005+00'),
  ('125f2096-8b87-4e95-aeab-5da2e29426f2', 'ff460a72-f09e-4807-98ef-ebdc903026ba', '7316a5b0-2c66-442b-8bd5-28e41ce1bbaf', 'removed', NULL, '2027-01-12 09:00:00.00004+00'),
  ('e921ea4d-b43e-434a-83f2-56dae6116e9f', 'ff460a72-f09e-4807-98ef-ebdc903026ba', 'fe43135b-b6f6-4075-b0bc-e93d650491cc', 'removed', NULL, '2027-01-12 09:00:00.000039+00');

INSERT INTO applications (id, workshop_id, member_id, kind, submitted_at, is_resubmission, applicant_name, name, description, phone, address, postcode, city, lat, lng, radius_km, services, previous_details, name_key, address_key, search_vector, status, decided_at, reason_code, reason) VALUES
  ('e970b76c-cd19-4307-899f-5cd8891cfee1', '48b6cc4d-4f21-424a-93b4-73b87845aedd', 'b2c9fd3a-d192-456c-96e2-f9ea34ffbb10', 'initial', '2027-01-12 09:00:00.000003+00', false, 'Jonas Weber', 'Kfz-Service Spreetal', '', NULL, 'Köpenicker Str. 40', '10179', 'Berlin', 52.52, 13.405, 20, '{tyres}', '{"lat": 52.52, "lng": 13.405, "city": "Berlin", "name": "Kfz-Service Spreetal", "phone": null, "address": "Köpenicker Str. 40", "postcode": "10179", "radiusKm": 20, "services": ["tyres"], "description": ""}', 'kfzservicespreetal', '10179kopenickerstr40', '''10179'' ''40'' ''berlin'' ''jonas'' ''kfz'' ''kopenicker'' ''service'' ''spreetal'' ''str'' ''weber''', 'approved', '2027-01-12 09:00:00.000003+00', NULL, ''),
  ('e098742d-642b-4f3d-8da0-bdc8c33e3241', '48b6cc4d-4f21-424a-93b4-73b87845aedd', '27c1f3ce-c91e-42dc-bcfc-c13c917f3a73', 'mechanic', '2027-01-12 09:00:00.000004+00', false, 'Piotr Nowak', 'Kfz-Service Spreetal', '', NULL, 'Köpenicker Str. 40', '10179', 'Berlin', 52.52, 13.405, 20, '{tyres}', '{"lat": 52.52, "lng": 13.405, "city": "Berlin", "name": "Kfz-Service Spreetal", "phone": null, "address": "Köpenicker Str. 40", "postcode": "10179", "radiusKm": 20, "services": ["tyres"], "description": ""}', NULL, NULL, '''10179'' ''40'' ''berlin'' ''kfz'' ''kopenicker'' ''nowak'' ''piotr'' ''service'' ''spreetal'' ''str''', 'approved', '2027-01-12 09:00:00.000004+00', NULL, ''),
  ('028fdb3d-ba12-4136-87bf-1f2bc07f41c5', '48b6cc4d-4f21-424a-93b4-73b87845aedd', '37dea5d8-6a04-4ab8-99ef-60861eefb795', 'mechanic', '2027-01-12 09:00:00.000005+00', false, 'Emre Demir', 'Kfz-Service Spreetal', '', NULL, 'Köpenicker Str. 40', '10179', 'Berlin', 52.52, 13.405, 20, '{tyres}', '{"lat": 52.52, "lng": 13.405, "city": "Berlin", "name": "Kfz-Service Spreetal", "phone": null, "address": "Köpenicker Str. 40", "postcode": "10179", "radiusKm": 20, "services": ["tyres"], "description": ""}', NULL, NULL, '''10179'' ''40'' ''berlin'' ''demir'' ''emre'' ''kfz'' ''kopenicker'' ''service'' ''spreetal'' ''str''', 'rejected', '2027-01-12 09:00:00.000005+00', 'illegible', 'Please upload a sharp copy of the whole page.'),
  ('6dc1c8a7-5d84-4195-9285-4d7c8cd0a18f', '48b6cc4d-4f21-424a-93b4-73b87845aedd', 'b2c9fd3a-d192-456c-96e2-f9ea34ffbb10', 'change', '2027-01-12 09:00:00.000009+00', false, 'Dr. Jonas Weber', 'Kfz-Service Spreetal', '', NULL, 'Köpenicker Str. 40', '10179', 'Berlin', 52.52, 13.405, 20, '{tyres}', '{"lat": 52.52, "lng": 13.405, "city": "Berlin", "name": "Kfz-Service Spreetal", "phone": null, "address": "Köpenicker Str. 40", "postcode": "10179", "radiusKm": 20, "services": ["tyres"], "description": ""}', 'kfzservicespreetal', '10179kopenickerstr40', '''10179'' ''40'' ''berlin'' ''dr'' ''jonas'' ''kfz'' ''kopenicker'' ''service'' ''spreetal'' ''str'' ''weber''', 'approved', '2027-01-12 09:00:00.000012+00', NULL, ''),
  ('96a15c7d-63cd-41ea-bc34-3919e83207c6', '48b6cc4d-4f21-424a-93b4-73b87845aedd', '27c1f3ce-c91e-42dc-bcfc-c13c917f3a73', 'mechanic', '2027-01-12 09:00:00.000016+00', false, 'Piotr Lindner', 'Kfz-Service Spreetal', '', NULL, 'Köpenicker Str. 40', '10179', 'Berlin', 52.52, 13.405, 20, '{tyres}', '{"lat": 52.52, "lng": 13.405, "city": "Berlin", "name": "Kfz-Service Spreetal", "phone": null, "address": "Köpenicker Str. 40", "postcode": "10179", "radiusKm": 20, "services": ["tyres"], "description": ""}', NULL, NULL, '''10179'' ''40'' ''berlin'' ''kfz'' ''kopenicker'' ''lindner'' ''piotr'' ''service'' ''spreetal'' ''str''', 'approved', '2027-01-12 09:00:00.000019+00', NULL, '');

INSERT INTO media (id, owner_id, kind, file_name, content_hash, width, height, page_count, duration_seconds, created_at, check_attachment_at) VALUES
  ('83ef7a87-f17e-4a8f-841e-48d5547472d6', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'photo', 'gewerbeanmeldung.jpg', '4d716dc0cdc64c91493aa318f79545ff2bcf514b4322b867502f38a018f6e236', 827, 1169, NULL, NULL, '2027-01-12 09:00:00.000003+00', NULL),
  ('846c566e-b8a3-4dd5-8690-2fbcaaf17f58', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'pdf', 'versicherungsschein.pdf', '21cb2e5651678925790f3cfa45beff1d8d12c297f2c86c209645b4333726428d', 1415, 2000, 2, NULL, '2027-01-12 09:00:00.000003+00', NULL),
  ('a4484e46-ed99-464d-9734-33877285b540', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'photo', 'meisterbrief.jpg', 'a4f5cb3ec18411d827a8de8450bec177d5a3d4e74c5a93285637c836f0e12d4e', 827, 1169, NULL, NULL, '2027-01-12 09:00:00.000003+00', NULL),
  ('c4e365ae-ee2e-47cf-9b79-ad178dfbe953', '05670aab-bec2-4360-b72a-daa35d472d9d', 'photo', 'meisterbrief.jpg', 'b40248ba161ae2213bed3161bdc15180a4ae22f678d2f4255a3bf069bb9da5d5', 827, 1169, NULL, NULL, '2027-01-12 09:00:00.000004+00', NULL),
  ('aad88b04-6583-4856-949f-f8c4a7c7e5a5', 'e7f7dc8b-6c19-4d55-a628-2dd958f5d53a', 'photo', 'meisterbrief.jpg', '3382cd980daec12c499d37f0d9e138077fa67037ecd0243d7084ec692962305f', 827, 1169, NULL, NULL, '2027-01-12 09:00:00.000005+00', NULL),
  ('95282144-3f30-4028-bcd7-b72b02e9e2a2', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'photo', 'scan.jpg', 'b19fd87d3623169920e679f28b4f97122b236de918ef40d8a1179f75f06bfc62', 64, 48, NULL, NULL, '2027-01-12 09:00:00.000007+00', '2027-02-11 09:00:00.000007+00'),
  ('1631dbbf-14bd-432c-b5e1-9eb230e1e1b3', '05670aab-bec2-4360-b72a-daa35d472d9d', 'photo', 'scan.jpg', '7aef88ae9d0bf654188a070a5228605e7746a2835ac29e6fb49d2583737453c2', 64, 48, NULL, NULL, '2027-01-12 09:00:00.000014+00', '2027-02-11 09:00:00.000014+00'),
  ('7926bd7c-a8f6-4952-9658-6c708340cf13', '6d468a81-af72-4dc1-8fae-6807feca4ed7', 'photo', 'photo.jpg', 'e86a831e769f3f9512fc5ab4f7e40bb4d2d13e0aa103ecffedc7cb988a693bb9', 64, 48, NULL, NULL, '2027-01-12 09:00:00.000022+00', '2027-02-11 09:00:00.000022+00'),
  ('33bf8d08-89ef-43fd-84af-f7d2db68e616', '6d468a81-af72-4dc1-8fae-6807feca4ed7', 'photo', 'photo.jpg', 'e86a831e769f3f9512fc5ab4f7e40bb4d2d13e0aa103ecffedc7cb988a693bb9', 64, 48, NULL, NULL, '2027-01-12 09:00:00.000024+00', '2027-02-11 09:00:00.000024+00'),
  ('10186965-f067-4a97-9670-32ed6bd4883e', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'photo', 'photo.jpg', 'e86a831e769f3f9512fc5ab4f7e40bb4d2d13e0aa103ecffedc7cb988a693bb9', 64, 48, NULL, NULL, '2027-01-12 09:00:00.000034+00', '2027-02-11 09:00:00.000034+00'),
  ('e0352de6-c10e-4632-b24a-32d3e5363929', '7316a5b0-2c66-442b-8bd5-28e41ce1bbaf', 'photo', 'meisterbrief.jpg', '110186a5af14966ba835c8271f32a587e294807cf06b75623ed2e93fc12ae33b', 827, 1169, NULL, NULL, '2027-01-12 09:00:00.00004+00', NULL);

INSERT INTO avatars (user_id, media_id) VALUES
  ('6d468a81-af72-4dc1-8fae-6807feca4ed7', '33bf8d08-89ef-43fd-84af-f7d2db68e616');

INSERT INTO certificates (id, application_id, member_id, media_id, sort_index, kind, title, issued_on, expires_on, verdict, reason_code, reason, is_carried_over, is_new, is_current, remind_at) VALUES
  ('6b11aa07-bb86-4757-8bc2-db280044fab0', '028fdb3d-ba12-4136-87bf-1f2bc07f41c5', '37dea5d8-6a04-4ab8-99ef-60861eefb795', 'aad88b04-6583-4856-949f-f8c4a7c7e5a5', 0, 'qualification', 'Meisterbrief', '2016-07-08', NULL, 'rejected', 'illegible', 'Please upload a sharp copy of the whole page.', false, true, false, NULL),
  ('51b80568-c9f6-4122-b01f-c5420dd607a8', 'e970b76c-cd19-4307-899f-5cd8891cfee1', 'b2c9fd3a-d192-456c-96e2-f9ea34ffbb10', 'a4484e46-ed99-464d-9734-33877285b540', 2, 'qualification', 'Meisterbrief', '2016-07-08', NULL, 'verified', NULL, '', false, true, false, NULL),
  ('b0870a3c-4d13-4161-a6fa-5bce1f48cbe0', 'e970b76c-cd19-4307-899f-5cd8891cfee1', 'b2c9fd3a-d192-456c-96e2-f9ea34ffbb10', '846c566e-b8a3-4dd5-8690-2fbcaaf17f58', 1, 'liability_insurance', 'Betriebshaftpflicht', '2024-01-01', '2029-12-31', 'verified', NULL, '', false, true, false, NULL),
  ('c0b5524b-a513-4433-b71b-f27c6105cd31', 'e970b76c-cd19-4307-899f-5cd8891cfee1', 'b2c9fd3a-d192-456c-96e2-f9ea34ffbb10', '83ef7a87-f17e-4a8f-841e-48d5547472d6', 0, 'business_registration', 'Gewerbeanmeldung', '2019-03-04', NULL, 'verified', NULL, '', false, true, false, NULL),
  ('94222eda-ef6d-4562-bb50-37bd2855a74c', '6dc1c8a7-5d84-4195-9285-4d7c8cd0a18f', 'b2c9fd3a-d192-456c-96e2-f9ea34ffbb10', '95282144-3f30-4028-bcd7-b72b02e9e2a2', 1, 'liability_insurance', 'Betriebshaftpflicht', '2020-05-04', '2030-12-31', 'verified', NULL, '', false, true, true, '2030-12-01 08:00:00+00'),
  ('bfad4187-0384-4331-a5f3-ba7af28309a7', '6dc1c8a7-5d84-4195-9285-4d7c8cd0a18f', 'b2c9fd3a-d192-456c-96e2-f9ea34ffbb10', 'a4484e46-ed99-464d-9734-33877285b540', 2, 'qualification', 'Meisterbrief', '2016-07-08', NULL, 'verified', NULL, '', true, false, true, NULL),
  ('d228c4ae-adb0-459b-b669-726088fda724', '6dc1c8a7-5d84-4195-9285-4d7c8cd0a18f', 'b2c9fd3a-d192-456c-96e2-f9ea34ffbb10', '83ef7a87-f17e-4a8f-841e-48d5547472d6', 0, 'business_registration', 'Gewerbeanmeldung', '2019-03-04', NULL, 'verified', NULL, '', true, false, true, NULL),
  ('ebb96493-bc32-4059-a5cc-099006cc7d4c', 'e098742d-642b-4f3d-8da0-bdc8c33e3241', '27c1f3ce-c91e-42dc-bcfc-c13c917f3a73', 'c4e365ae-ee2e-47cf-9b79-ad178dfbe953', 0, 'qualification', 'Meisterbrief', '2016-07-08', NULL, 'verified', NULL, '', false, true, false, NULL),
  ('e413956d-4c5d-4a99-a143-bd4d2d006261', '96a15c7d-63cd-41ea-bc34-3919e83207c6', '27c1f3ce-c91e-42dc-bcfc-c13c917f3a73', '1631dbbf-14bd-432c-b5e1-9eb230e1e1b3', 0, 'qualification', 'Qualifikationsnachweis', '2020-05-04', NULL, 'verified', NULL, '', false, true, true, NULL);

INSERT INTO decisions (id, workshop_id, member_id, application_id, reviewer_id, action, application_kind, certificate_kind, reason_code, reason, created_at) VALUES
  ('81af1886-8866-4321-a7c5-00b6fb04e0d3', '48b6cc4d-4f21-424a-93b4-73b87845aedd', 'b2c9fd3a-d192-456c-96e2-f9ea34ffbb10', 'e970b76c-cd19-4307-899f-5cd8891cfee1', 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'application_approved', 'initial', NULL, NULL, '', '2027-01-12 09:00:00.000003+00'),
  ('3e40fc7c-5c4c-4645-98f9-e27dc26eeae4', '48b6cc4d-4f21-424a-93b4-73b87845aedd', 'b2c9fd3a-d192-456c-96e2-f9ea34ffbb10', 'e970b76c-cd19-4307-899f-5cd8891cfee1', 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'certificate_verified', 'initial', 'qualification', NULL, '', '2027-01-12 09:00:00.000002+00'),
  ('d11d77d8-556f-4d91-8961-8e520eaa911f', '48b6cc4d-4f21-424a-93b4-73b87845aedd', 'b2c9fd3a-d192-456c-96e2-f9ea34ffbb10', 'e970b76c-cd19-4307-899f-5cd8891cfee1', 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'certificate_verified', 'initial', 'liability_insurance', NULL, '', '2027-01-12 09:00:00.000001+00'),
  ('0e1d3b2b-da5e-42e9-961b-d50ac42a847b', '48b6cc4d-4f21-424a-93b4-73b87845aedd', 'b2c9fd3a-d192-456c-96e2-f9ea34ffbb10', 'e970b76c-cd19-4307-899f-5cd8891cfee1', 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'certificate_verified', 'initial', 'business_registration', NULL, '', '2027-01-12 09:00:00+00'),
  ('a8996179-0702-43a8-873b-2af4bd609c5b', '48b6cc4d-4f21-424a-93b4-73b87845aedd', '27c1f3ce-c91e-42dc-bcfc-c13c917f3a73', 'e098742d-642b-4f3d-8da0-bdc8c33e3241', 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'application_approved', 'mechanic', NULL, NULL, '', '2027-01-12 09:00:00.000004+00'),
  ('2bca6c48-9120-4c9f-9e85-cb16d432ee23', '48b6cc4d-4f21-424a-93b4-73b87845aedd', '27c1f3ce-c91e-42dc-bcfc-c13c917f3a73', 'e098742d-642b-4f3d-8da0-bdc8c33e3241', 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'certificate_verified', 'mechanic', 'qualification', NULL, '', '2027-01-12 09:00:00.000003+00'),
  ('8d22f8e0-25fa-4cd1-8ae3-0fc0185831ed', '48b6cc4d-4f21-424a-93b4-73b87845aedd', '37dea5d8-6a04-4ab8-99ef-60861eefb795', '028fdb3d-ba12-4136-87bf-1f2bc07f41c5', 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'application_rejected', 'mechanic', NULL, 'illegible', 'Please upload a sharp copy of the whole page.', '2027-01-12 09:00:00.000005+00'),
  ('383127e7-aba3-44e7-a9f3-723d1e8c2ba6', '48b6cc4d-4f21-424a-93b4-73b87845aedd', '37dea5d8-6a04-4ab8-99ef-60861eefb795', '028fdb3d-ba12-4136-87bf-1f2bc07f41c5', 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'certificate_rejected', 'mechanic', 'qualification', 'illegible', 'Please upload a sharp copy of the whole page.', '2027-01-12 09:00:00.000004+00'),
  ('603a8be8-0391-4d5e-a739-56ea50b8e703', '48b6cc4d-4f21-424a-93b4-73b87845aedd', 'b2c9fd3a-d192-456c-96e2-f9ea34ffbb10', '6dc1c8a7-5d84-4195-9285-4d7c8cd0a18f', 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'certificate_verified', 'change', 'liability_insurance', NULL, '', '2027-01-12 09:00:00.000011+00'),
  ('89f58718-1cbe-4c5e-9da6-6eb42099a068', '48b6cc4d-4f21-424a-93b4-73b87845aedd', 'b2c9fd3a-d192-456c-96e2-f9ea34ffbb10', '6dc1c8a7-5d84-4195-9285-4d7c8cd0a18f', 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'application_approved', 'change', NULL, NULL, '', '2027-01-12 09:00:00.000012+00'),
  ('9f283123-30b4-4e7f-a723-eb8ecc2a06d1', '48b6cc4d-4f21-424a-93b4-73b87845aedd', '27c1f3ce-c91e-42dc-bcfc-c13c917f3a73', '96a15c7d-63cd-41ea-bc34-3919e83207c6', 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'certificate_verified', 'mechanic', 'qualification', NULL, '', '2027-01-12 09:00:00.000018+00'),
  ('6e247410-0206-43c2-9203-dd5c4163039d', '48b6cc4d-4f21-424a-93b4-73b87845aedd', '27c1f3ce-c91e-42dc-bcfc-c13c917f3a73', '96a15c7d-63cd-41ea-bc34-3919e83207c6', 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'application_approved', 'mechanic', NULL, NULL, '', '2027-01-12 09:00:00.000019+00'),
  ('3fcabf24-1453-4e39-907c-b75d23c28072', 'ff460a72-f09e-4807-98ef-ebdc903026ba', '125f2096-8b87-4e95-aeab-5da2e29426f2', NULL, 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'application_approved', 'mechanic', NULL, NULL, '', '2027-01-12 09:00:00.00004+00'),
  ('5436f6ef-b5f9-4aba-8910-bb836d52281a', 'ff460a72-f09e-4807-98ef-ebdc903026ba', '125f2096-8b87-4e95-aeab-5da2e29426f2', NULL, 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'certificate_verified', 'mechanic', 'qualification', NULL, '', '2027-01-12 09:00:00.000039+00'),
  ('6d5584fa-940b-4cf5-bd4f-43aadf7d0b47', 'ff460a72-f09e-4807-98ef-ebdc903026ba', 'e921ea4d-b43e-434a-83f2-56dae6116e9f', NULL, 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'application_approved', 'initial', NULL, NULL, '', '2027-01-12 09:00:00.000039+00'),
  ('554fb8de-cdb6-417f-ab0c-9f67f37175b9', 'ff460a72-f09e-4807-98ef-ebdc903026ba', 'e921ea4d-b43e-434a-83f2-56dae6116e9f', NULL, 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'certificate_verified', 'initial', 'qualification', NULL, '', '2027-01-12 09:00:00.000038+00'),
  ('c0143f81-0e4e-44d3-adec-c35914065ac6', 'ff460a72-f09e-4807-98ef-ebdc903026ba', 'e921ea4d-b43e-434a-83f2-56dae6116e9f', NULL, 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'certificate_verified', 'initial', 'liability_insurance', NULL, '', '2027-01-12 09:00:00.000037+00'),
  ('0f37d321-0898-46d8-89c7-7e64b96ceaae', 'ff460a72-f09e-4807-98ef-ebdc903026ba', 'e921ea4d-b43e-434a-83f2-56dae6116e9f', NULL, 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'certificate_verified', 'initial', 'business_registration', NULL, '', '2027-01-12 09:00:00.000036+00');

INSERT INTO deletion_requests (id, user_id, status, requested_at, due_at, completed_at) VALUES
  ('f09449e6-2174-40f9-94c4-b934d61f848d', 'fe43135b-b6f6-4075-b0bc-e93d650491cc', 'done', '2027-01-12 09:00:00.000051+00', NULL, '2027-01-12 09:00:00.000067+00');

INSERT INTO vehicles (id, owner_id, make, model, year, plate, mileage_km, is_default, created_at) VALUES
  ('3fdfeed8-7511-4cd4-8e35-5c56787bebc1', '6d468a81-af72-4dc1-8fae-6807feca4ed7', 'VW', 'Golf', 2018, 'B KM 2041', 96400, true, '2027-01-12 09:00:00.000002+00');

INSERT INTO jobs (id, driver_id, idempotency_key, type, category, description, window_start, window_end, vehicle_id, vehicle_make, vehicle_model, vehicle_year, vehicle_plate, vehicle_mileage_km, lat, lng, is_position_approximate, radius_km, status, created_at, disputed_at, ended_at, accepted_offer_id, workshop_id, total_cents, appointment_at, mechanic_id, completion_note, cancelled_by, cancel_reason, expires_at, redispatch_at, remind_at, auto_cancel_at, escalate_at, auto_confirm_at) VALUES
  ('d070ac60-7652-4410-96de-40f41c7bd820', '6d468a81-af72-4dc1-8fae-6807feca4ed7', '7484862d-560b-42f7-85f8-bf29d26e5e23', 'emergency', NULL, '', NULL, NULL, '3fdfeed8-7511-4cd4-8e35-5c56787bebc1', 'VW', 'Golf', 2018, 'B KM 2041', 96400, 52.52, 13.405, false, 15, 'completed', '2027-01-12 09:00:00.000027+00', '2027-01-12 09:00:00.000036+00', '2027-01-12 09:00:00.000037+00', '4185aa8d-a884-4585-b75c-797a572fa823', '48b6cc4d-4f21-424a-93b4-73b87845aedd', 10000, '2027-01-12 09:15:00.000031+00', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'Replaced the terminal.', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
  ('c065c5a6-6713-4882-b067-c7b201a43fa2', '6d468a81-af72-4dc1-8fae-6807feca4ed7', '9a4ba0d1-0f63-4bb3-bbb4-917ecd04d2af', 'emergency', NULL, '', NULL, NULL, '3fdfeed8-7511-4cd4-8e35-5c56787bebc1', 'VW', 'Golf', 2018, 'B KM 2041', 96400, 52.52, 13.405, false, 15, 'completed', '2027-01-12 09:00:00.000041+00', NULL, '2027-01-12 09:00:00.00005+00', '9c8b60f7-86ae-4f0b-8964-eb86a8a1edac', 'ff460a72-f09e-4807-98ef-ebdc903026ba', 10000, '2027-01-12 09:15:00.000045+00', '7316a5b0-2c66-442b-8bd5-28e41ce1bbaf', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
  ('96d96661-3b2d-4457-9b14-f4362992314b', '6d468a81-af72-4dc1-8fae-6807feca4ed7', '0a3e490d-8c1a-4744-a591-ec171dad8157', 'emergency', NULL, '', NULL, NULL, '3fdfeed8-7511-4cd4-8e35-5c56787bebc1', 'VW', 'Golf', 2018, 'B KM 2041', 96400, 52.52, 13.405, false, 15, 'en_route', '2027-01-12 09:00:00.000086+00', NULL, NULL, '0fc0d277-3a65-4958-9c38-73119ffdfaaf', '48b6cc4d-4f21-424a-93b4-73b87845aedd', 10000, '2027-01-12 09:15:00.00009+00', '05670aab-bec2-4360-b72a-daa35d472d9d', NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-19 09:15:00.00009+00', NULL);

INSERT INTO disputes (id, job_id, opened_by, opened_at, reason, driver_statement, workshop_statement, resolved_at, outcome, refund_cents, reviewer_id, decision_reason) VALUES
  ('1a63c097-f161-4a87-84d0-bb3202ad1a25', 'd070ac60-7652-4410-96de-40f41c7bd820', 'driver', '2027-01-12 09:00:00.000036+00', 'work_incomplete', 'The rear pads were in the offer but were not changed.', NULL, '2027-01-12 09:00:00.000037+00', 'refund_partial', 2500, 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'The photos show the old rear pads.');

INSERT INTO invitations (id, workshop_id, email, expires_at) VALUES
  ('602ee888-02e0-493a-b4d2-a0158d00da9d', '48b6cc4d-4f21-424a-93b4-73b87845aedd', 'invitee@example.com', '2027-01-26 09:00:00.000026+00');

INSERT INTO job_attachments (job_id, purpose, sort_index, media_id) VALUES
  ('d070ac60-7652-4410-96de-40f41c7bd820', 'completion', 0, '10186965-f067-4a97-9670-32ed6bd4883e');

INSERT INTO job_recipients (job_id, workshop_id, is_open) VALUES
  ('d070ac60-7652-4410-96de-40f41c7bd820', '48b6cc4d-4f21-424a-93b4-73b87845aedd', false),
  ('c065c5a6-6713-4882-b067-c7b201a43fa2', '48b6cc4d-4f21-424a-93b4-73b87845aedd', false),
  ('c065c5a6-6713-4882-b067-c7b201a43fa2', 'ff460a72-f09e-4807-98ef-ebdc903026ba', false),
  ('96d96661-3b2d-4457-9b14-f4362992314b', '48b6cc4d-4f21-424a-93b4-73b87845aedd', false);

INSERT INTO job_status_changes (job_id, status, at) VALUES
  ('d070ac60-7652-4410-96de-40f41c7bd820', 'booked', '2027-01-12 09:00:00.000031+00'),
  ('d070ac60-7652-4410-96de-40f41c7bd820', 'en_route', '2027-01-12 09:00:00.000032+00'),
  ('d070ac60-7652-4410-96de-40f41c7bd820', 'in_progress', '2027-01-12 09:00:00.000033+00'),
  ('d070ac60-7652-4410-96de-40f41c7bd820', 'completed_pending', '2027-01-12 09:00:00.000035+00'),
  ('d070ac60-7652-4410-96de-40f41c7bd820', 'disputed', '2027-01-12 09:00:00.000036+00'),
  ('d070ac60-7652-4410-96de-40f41c7bd820', 'completed', '2027-01-12 09:00:00.000037+00'),
  ('c065c5a6-6713-4882-b067-c7b201a43fa2', 'booked', '2027-01-12 09:00:00.000045+00'),
  ('c065c5a6-6713-4882-b067-c7b201a43fa2', 'en_route', '2027-01-12 09:00:00.000046+00'),
  ('c065c5a6-6713-4882-b067-c7b201a43fa2', 'in_progress', '2027-01-12 09:00:00.000047+00'),
  ('c065c5a6-6713-4882-b067-c7b201a43fa2', 'completed_pending', '2027-01-12 09:00:00.000049+00'),
  ('c065c5a6-6713-4882-b067-c7b201a43fa2', 'completed', '2027-01-12 09:00:00.00005+00'),
  ('96d96661-3b2d-4457-9b14-f4362992314b', 'booked', '2027-01-12 09:00:00.00009+00'),
  ('96d96661-3b2d-4457-9b14-f4362992314b', 'en_route', '2027-01-12 09:00:00.000091+00');

INSERT INTO location_pings (job_id, lat, lng, at, first_ping_at, distance_km, total_distance_km) VALUES
  ('96d96661-3b2d-4457-9b14-f4362992314b', 52.52, 13.405, '2027-01-12 09:00:00.000093+00', '2027-01-12 09:00:00.000093+00', 0, 0.5);

INSERT INTO logins (id, user_id, created_at, expires_at) VALUES
  ('7f321ecd-e787-43b8-9fad-397b75c5942f', 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', '2027-01-12 09:00:00.000001+00', '2027-01-12 21:00:00.000001+00'),
  ('0082c50f-1c33-4151-8fd0-e7f1677fc3f1', '6d468a81-af72-4dc1-8fae-6807feca4ed7', '2027-01-12 09:00:00.000002+00', '2028-01-12 09:00:00.000002+00'),
  ('913881e6-d254-496b-9e43-19a4bb6376df', '720cfe8b-e57d-4559-99de-60e44c98d8bd', '2027-01-12 09:00:00.000003+00', '2028-01-12 09:00:00.000003+00'),
  ('931be077-5f4a-4920-8ef9-592b73e59bcf', '05670aab-bec2-4360-b72a-daa35d472d9d', '2027-01-12 09:00:00.000004+00', '2028-01-12 09:00:00.000004+00'),
  ('3d5a5427-4c51-4bd8-9291-e9ae4d0f68fe', 'e7f7dc8b-6c19-4d55-a628-2dd958f5d53a', '2027-01-12 09:00:00.000005+00', '2028-01-12 09:00:00.000005+00'),
  ('90a53765-ce4e-4e87-b6db-db75e6d323c7', '7316a5b0-2c66-442b-8bd5-28e41ce1bbaf', '2027-01-12 09:00:00.00004+00', '2028-01-12 09:00:00.00004+00');

INSERT INTO offers (id, job_id, workshop_id, parts_cents, labour_cents, eta_min, slot_start, note, status, created_at, expires_at) VALUES
  ('4185aa8d-a884-4585-b75c-797a572fa823', 'd070ac60-7652-4410-96de-40f41c7bd820', '48b6cc4d-4f21-424a-93b4-73b87845aedd', 4000, 6000, 15, NULL, '', 'accepted', '2027-01-12 09:00:00.000028+00', '2027-01-12 09:20:00.000028+00'),
  ('9c8b60f7-86ae-4f0b-8964-eb86a8a1edac', 'c065c5a6-6713-4882-b067-c7b201a43fa2', 'ff460a72-f09e-4807-98ef-ebdc903026ba', 4000, 6000, 15, NULL, '', 'accepted', '2027-01-12 09:00:00.000042+00', '2027-01-12 09:20:00.000042+00'),
  ('0fc0d277-3a65-4958-9c38-73119ffdfaaf', '96d96661-3b2d-4457-9b14-f4362992314b', '48b6cc4d-4f21-424a-93b4-73b87845aedd', 4000, 6000, 15, NULL, '', 'accepted', '2027-01-12 09:00:00.000087+00', '2027-01-12 09:20:00.000087+00');

INSERT INTO messages (id, job_id, workshop_id, sender_id, is_from_driver, idempotency_key, kind, body, media_id, offer_id, sent_at, read_at) VALUES
  ('30143d12-1fc5-4e7d-92b5-c82ed4aeb97d', 'd070ac60-7652-4410-96de-40f41c7bd820', '48b6cc4d-4f21-424a-93b4-73b87845aedd', '720cfe8b-e57d-4559-99de-60e44c98d8bd', false, NULL, 'offer', NULL, NULL, '4185aa8d-a884-4585-b75c-797a572fa823', '2027-01-12 09:00:00.000028+00', '2027-01-12 09:00:00.000028+00'),
  ('35794839-6e84-4e92-829e-6c38747b97ab', '96d96661-3b2d-4457-9b14-f4362992314b', '48b6cc4d-4f21-424a-93b4-73b87845aedd', '05670aab-bec2-4360-b72a-daa35d472d9d', false, NULL, 'offer', NULL, NULL, '0fc0d277-3a65-4958-9c38-73119ffdfaaf', '2027-01-12 09:00:00.000087+00', '2027-01-12 09:00:00.000087+00'),
  ('c898fed0-4107-40ea-af82-96f7d8828e9b', '96d96661-3b2d-4457-9b14-f4362992314b', '48b6cc4d-4f21-424a-93b4-73b87845aedd', '6d468a81-af72-4dc1-8fae-6807feca4ed7', true, '10609a5a-3377-4626-a9aa-3ceffbf31fe5', 'text', 'Where exactly are you?', NULL, NULL, '2027-01-12 09:00:00.000092+00', NULL);

INSERT INTO notifications (id, user_id, kind, params, job_id, workshop_id, application_id, vehicle_id, created_at, read_at, push_due_at, push_attempt_count, email_due_at, email_attempt_count) VALUES
  ('1f957205-ebc4-4671-9c34-d59042d245a8', '05670aab-bec2-4360-b72a-daa35d472d9d', 'offer_accepted', '{"amount_cents": 10000}', 'd070ac60-7652-4410-96de-40f41c7bd820', NULL, NULL, NULL, '2027-01-12 09:00:00.000031+00', NULL, NULL, 1, NULL, 0),
  ('2affe5f2-57fa-4d57-a4bb-4678adc0c1bb', '05670aab-bec2-4360-b72a-daa35d472d9d', 'emergency_requested', '{}', 'd070ac60-7652-4410-96de-40f41c7bd820', NULL, NULL, NULL, '2027-01-12 09:00:00.000027+00', NULL, NULL, 1, NULL, 0),
  ('457adc7b-4c22-4fa7-b30d-927b50dde800', '05670aab-bec2-4360-b72a-daa35d472d9d', 'dispute_refund_partial', '{"refunded_cents": 2500, "released_cents": 7500}', 'd070ac60-7652-4410-96de-40f41c7bd820', NULL, NULL, NULL, '2027-01-12 09:00:00.000037+00', NULL, NULL, 1, NULL, 0),
  ('4d5abf05-db4f-4b68-bb07-25582431174c', 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'dispute_queued', '{}', 'd070ac60-7652-4410-96de-40f41c7bd820', NULL, NULL, NULL, '2027-01-12 09:00:00.000036+00', NULL, NULL, 1, NULL, 0),
  ('5c1de338-e18e-4776-b4d5-d75c22eda92b', '6d468a81-af72-4dc1-8fae-6807feca4ed7', 'job_marked_done', '{}', 'd070ac60-7652-4410-96de-40f41c7bd820', NULL, NULL, NULL, '2027-01-12 09:00:00.000035+00', NULL, NULL, 1, NULL, 0),
  ('660bd5ad-7a0a-4376-b8da-79c12911f1d2', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'team_mechanic_approved', '{}', NULL, '48b6cc4d-4f21-424a-93b4-73b87845aedd', NULL, NULL, '2027-01-12 09:00:00.000019+00', NULL, NULL, 1, NULL, 0),
  ('6e3e2629-8f2a-4216-9b85-fcda4f90c94d', 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'mechanic_application_submitted', '{}', NULL, NULL, '96a15c7d-63cd-41ea-bc34-3919e83207c6', NULL, '2027-01-12 09:00:00.000016+00', NULL, NULL, 1, NULL, 0),
  ('8b3b50dc-086c-4683-94c6-a3c2c59eb562', '6d468a81-af72-4dc1-8fae-6807feca4ed7', 'mechanic_arrived', '{}', 'd070ac60-7652-4410-96de-40f41c7bd820', NULL, NULL, NULL, '2027-01-12 09:00:00.000033+00', NULL, NULL, 1, NULL, 0),
  ('8bf6688a-de5f-492a-be27-12b587bad6a3', 'd27eb2d7-5fcf-452a-9a9b-0d586f16ac53', 'change_application_submitted', '{}', NULL, NULL, '6dc1c8a7-5d84-4195-9285-4d7c8cd0a18f', NULL, '2027-01-12 09:00:00.000009+00', NULL, NULL, 1, NULL, 0),
  ('8cf97c27-2887-407e-bce2-524970a0e556', '05670aab-bec2-4360-b72a-daa35d472d9d', 'dispute_opened', '{}', 'd070ac60-7652-4410-96de-40f41c7bd820', NULL, NULL, NULL, '2027-01-12 09:00:00.000036+00', NULL, NULL, 1, NULL, 0),
  ('98dffb9c-a691-44f1-884a-44f1bd466ba1', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'dispute_refund_partial', '{"refunded_cents": 2500, "released_cents": 7500}', 'd070ac60-7652-4410-96de-40f41c7bd820', NULL, NULL, NULL, '2027-01-12 09:00:00.000037+00', NULL, NULL, 1, NULL, 0),
  ('a3d5854a-9a08-46a8-96df-15664c7d2ee7', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'emergency_requested', '{}', 'c065c5a6-6713-4882-b067-c7b201a43fa2', NULL, NULL, NULL, '2027-01-12 09:00:00.000041+00', NULL, NULL, 1, NULL, 0),
  ('be1932be-5131-40c7-b60d-ce74c82a0267', '6d468a81-af72-4dc1-8fae-6807feca4ed7', 'dispute_refund_partial', '{"refunded_cents": 2500, "released_cents": 7500}', 'd070ac60-7652-4410-96de-40f41c7bd820', NULL, NULL, NULL, '2027-01-12 09:00:00.000037+00', NULL, NULL, 1, NULL, 0),
  ('c0a639ba-758f-464f-ae8f-0b4c85a40176', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'dispute_opened', '{}', 'd070ac60-7652-4410-96de-40f41c7bd820', NULL, NULL, NULL, '2027-01-12 09:00:00.000036+00', NULL, NULL, 1, NULL, 0),
  ('cd94ff52-c8bb-4b59-b465-4dc0f0d21277', '6d468a81-af72-4dc1-8fae-6807feca4ed7', 'offer_received', '{"amount_cents": 10000}', 'd070ac60-7652-4410-96de-40f41c7bd820', NULL, NULL, NULL, '2027-01-12 09:00:00.000028+00', NULL, NULL, 1, NULL, 0),
  ('d207c22e-1ffa-4ecc-8163-21b5e7728115', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'offer_accepted', '{"amount_cents": 10000}', 'd070ac60-7652-4410-96de-40f41c7bd820', NULL, NULL, NULL, '2027-01-12 09:00:00.000031+00', NULL, NULL, 1, NULL, 0),
  ('d6e841df-c3ee-455c-a060-3d570b3b9814', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'review_received', '{"stars": 4}', 'd070ac60-7652-4410-96de-40f41c7bd820', NULL, NULL, NULL, '2027-01-12 09:00:00.000038+00', NULL, NULL, 1, NULL, 0),
  ('d9192bd9-350d-4c01-b62c-c681ada6dba5', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'emergency_requested', '{}', 'd070ac60-7652-4410-96de-40f41c7bd820', NULL, NULL, NULL, '2027-01-12 09:00:00.000027+00', NULL, NULL, 1, NULL, 0),
  ('e1b941b9-3efb-4e06-b6ad-e1f95b4075ed', '6d468a81-af72-4dc1-8fae-6807feca4ed7', 'mechanic_on_the_way', '{}', 'd070ac60-7652-4410-96de-40f41c7bd820', NULL, NULL, NULL, '2027-01-12 09:00:00.000032+00', NULL, NULL, 1, NULL, 0),
  ('38cc4f0e-5b48-4535-bcdb-4c7d58a13995', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'change_application_approved', '{}', NULL, '48b6cc4d-4f21-424a-93b4-73b87845aedd', NULL, NULL, '2027-01-12 09:00:00.000012+00', NULL, NULL, 1, NULL, 1),
  ('f76f7b44-b5aa-4ce6-96cf-85fa9d59dc2a', '05670aab-bec2-4360-b72a-daa35d472d9d', 'mechanic_application_approved', '{}', NULL, '48b6cc4d-4f21-424a-93b4-73b87845aedd', NULL, NULL, '2027-01-12 09:00:00.000019+00', NULL, NULL, 1, NULL, 1),
  ('1a42d6fb-15b0-443c-9a8b-e729e8c83d4a', '7316a5b0-2c66-442b-8bd5-28e41ce1bbaf', 'emergency_requested', '{}', 'c065c5a6-6713-4882-b067-c7b201a43fa2', NULL, NULL, NULL, '2027-01-12 09:00:00.000041+00', NULL, NULL, 1, NULL, 0),
  ('212e506b-3d86-484a-b687-f6df7719e6b4', '6d468a81-af72-4dc1-8fae-6807feca4ed7', 'job_marked_done', '{}', 'c065c5a6-6713-4882-b067-c7b201a43fa2', NULL, NULL, NULL, '2027-01-12 09:00:00.000049+00', NULL, NULL, 1, NULL, 0),
  ('4f134990-0bbe-48b7-b3fa-b679b8227bc0', '6d468a81-af72-4dc1-8fae-6807feca4ed7', 'mechanic_on_the_way', '{}', 'c065c5a6-6713-4882-b067-c7b201a43fa2', NULL, NULL, NULL, '2027-01-12 09:00:00.000046+00', NULL, NULL, 1, NULL, 0),
  ('60d5f07b-7d8d-4146-945f-20cb74b66eec', '7316a5b0-2c66-442b-8bd5-28e41ce1bbaf', 'offer_accepted', '{"amount_cents": 10000}', 'c065c5a6-6713-4882-b067-c7b201a43fa2', NULL, NULL, NULL, '2027-01-12 09:00:00.000045+00', NULL, NULL, 1, NULL, 0),
  ('cb63d175-6449-4e98-ade6-7a8b0c7fccb7', '6d468a81-af72-4dc1-8fae-6807feca4ed7', 'mechanic_arrived', '{}', 'c065c5a6-6713-4882-b067-c7b201a43fa2', NULL, NULL, NULL, '2027-01-12 09:00:00.000047+00', NULL, NULL, 1, NULL, 0),
  ('e760984c-5552-40e0-975d-3a627a292046', '7316a5b0-2c66-442b-8bd5-28e41ce1bbaf', 'payment_released', '{"amount_cents": 10000}', 'c065c5a6-6713-4882-b067-c7b201a43fa2', NULL, NULL, NULL, '2027-01-12 09:00:00.00005+00', NULL, NULL, 1, NULL, 0),
  ('f691123d-705d-4423-8ac8-a97ab56f0da5', '05670aab-bec2-4360-b72a-daa35d472d9d', 'emergency_requested', '{}', 'c065c5a6-6713-4882-b067-c7b201a43fa2', NULL, NULL, NULL, '2027-01-12 09:00:00.000041+00', NULL, NULL, 1, NULL, 0),
  ('f7064cb8-cc11-40a1-8e9b-2c4e6fbf0ec3', '6d468a81-af72-4dc1-8fae-6807feca4ed7', 'offer_received', '{"amount_cents": 10000}', 'c065c5a6-6713-4882-b067-c7b201a43fa2', NULL, NULL, NULL, '2027-01-12 09:00:00.000042+00', NULL, NULL, 1, NULL, 0),
  ('72af20dd-29d0-4e0a-9e54-0943dd7dde51', '7316a5b0-2c66-442b-8bd5-28e41ce1bbaf', 'workshop_closed', '{}', NULL, NULL, NULL, NULL, '2027-01-12 09:00:00.000051+00', NULL, NULL, 1, NULL, 1),
  ('f4ed6d6a-f3c2-4424-a9a8-e2deb1ba1674', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'emergency_requested', '{}', '96d96661-3b2d-4457-9b14-f4362992314b', NULL, NULL, NULL, '2027-01-12 09:00:00.000086+00', NULL, '2027-01-12 09:00:00.000086+00', 0, NULL, 0),
  ('a1c24ea1-6fdf-4495-afc0-eb0b935e16cc', '05670aab-bec2-4360-b72a-daa35d472d9d', 'emergency_requested', '{}', '96d96661-3b2d-4457-9b14-f4362992314b', NULL, NULL, NULL, '2027-01-12 09:00:00.000086+00', NULL, '2027-01-12 09:00:00.000086+00', 0, NULL, 0),
  ('e66ef4d6-d4b1-4bbc-9521-1f786e944dcf', '6d468a81-af72-4dc1-8fae-6807feca4ed7', 'offer_received', '{"amount_cents": 10000}', '96d96661-3b2d-4457-9b14-f4362992314b', NULL, NULL, NULL, '2027-01-12 09:00:00.000087+00', NULL, '2027-01-12 09:00:00.000087+00', 0, NULL, 0),
  ('caf83276-ee62-4a44-b181-097fb6c4c098', '05670aab-bec2-4360-b72a-daa35d472d9d', 'offer_accepted', '{"amount_cents": 10000}', '96d96661-3b2d-4457-9b14-f4362992314b', NULL, NULL, NULL, '2027-01-12 09:00:00.00009+00', NULL, '2027-01-12 09:00:00.00009+00', 0, NULL, 0),
  ('2890f77b-a4af-4a31-bd22-cd57a57bc4eb', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'offer_accepted', '{"amount_cents": 10000}', '96d96661-3b2d-4457-9b14-f4362992314b', NULL, NULL, NULL, '2027-01-12 09:00:00.00009+00', NULL, '2027-01-12 09:00:00.00009+00', 0, NULL, 0),
  ('7ff63025-b10b-4b04-b9a1-51c9fea1126c', '6d468a81-af72-4dc1-8fae-6807feca4ed7', 'mechanic_on_the_way', '{}', '96d96661-3b2d-4457-9b14-f4362992314b', NULL, NULL, NULL, '2027-01-12 09:00:00.000091+00', NULL, '2027-01-12 09:00:00.000091+00', 0, NULL, 0),
  ('9a7fdc92-5619-4bfb-928b-7f422cd1c5af', '05670aab-bec2-4360-b72a-daa35d472d9d', 'chat_message', '{"sender": "driver"}', '96d96661-3b2d-4457-9b14-f4362992314b', '48b6cc4d-4f21-424a-93b4-73b87845aedd', NULL, NULL, '2027-01-12 09:00:00.000092+00', NULL, '2027-01-12 09:00:00.000092+00', 0, NULL, 0),
  ('8999dddf-9521-4733-a0c8-aff7b69d5764', '720cfe8b-e57d-4559-99de-60e44c98d8bd', 'chat_message', '{"sender": "driver"}', '96d96661-3b2d-4457-9b14-f4362992314b', '48b6cc4d-4f21-424a-93b4-73b87845aedd', NULL, NULL, '2027-01-12 09:00:00.000092+00', NULL, '2027-01-12 09:00:00.000092+00', 0, NULL, 0);

INSERT INTO payments (id, job_id, offer_id, workshop_id, amount_cents, released_cents, refunded_cents, currency, provider_ref, status, created_at, timeout_at, held_at, settled_at) VALUES
  ('b8757677-d5a9-420a-950c-b256077d4e6b', 'd070ac60-7652-4410-96de-40f41c7bd820', '4185aa8d-a884-4585-b75c-797a572fa823', '48b6cc4d-4f21-424a-93b4-73b87845aedd', 10000, 7500, 2500, 'EUR', 'fake_b8757677d5a9420a950cb256077d4e6b', 'partially_refunded', '2027-01-12 09:00:00.00003+00', NULL, '2027-01-12 09:00:00.000031+00', '2027-01-12 09:00:00.000037+00'),
  ('45c18831-0d09-4480-b4a6-b67d64ebe549', 'c065c5a6-6713-4882-b067-c7b201a43fa2', '9c8b60f7-86ae-4f0b-8964-eb86a8a1edac', 'ff460a72-f09e-4807-98ef-ebdc903026ba', 10000, 10000, 0, 'EUR', 'fake_45c188310d094480b4a6b67d64ebe549', 'released', '2027-01-12 09:00:00.000044+00', NULL, '2027-01-12 09:00:00.000045+00', '2027-01-12 09:00:00.00005+00'),
  ('3262a3cb-3e9a-43bf-8bfe-7e153f85955a', '96d96661-3b2d-4457-9b14-f4362992314b', '0fc0d277-3a65-4958-9c38-73119ffdfaaf', '48b6cc4d-4f21-424a-93b4-73b87845aedd', 10000, 0, 0, 'EUR', 'fake_3262a3cb3e9a43bf8bfe7e153f85955a', 'held', '2027-01-12 09:00:00.000089+00', NULL, '2027-01-12 09:00:00.00009+00', NULL);

INSERT INTO payment_operations (id, payment_id, kind, attempt_count, due_at, completed_at) VALUES
  ('80b6800f-3630-4b17-866d-08e33bdba1d3', 'b8757677-d5a9-420a-950c-b256077d4e6b', 'refund', 1, NULL, '2027-01-12 09:00:00.000071+00'),
  ('514c6bc7-3dcd-4386-996a-7f6ce97b2554', 'b8757677-d5a9-420a-950c-b256077d4e6b', 'release', 1, NULL, '2027-01-12 09:00:00.000073+00'),
  ('3a172109-1715-4e8d-a4fa-58412c876577', '45c18831-0d09-4480-b4a6-b67d64ebe549', 'release', 1, NULL, '2027-01-12 09:00:00.000075+00');

INSERT INTO push_tokens (device_token, login_id, platform) VALUES
  ('device', '0082c50f-1c33-4151-8fd0-e7f1677fc3f1', 'ios');

INSERT INTO rate_limit_counters (key, hit_count, expires_at) VALUES
  ('8eb8c6a73905ed13f4814f619e45dd454a3ac17047422089e611b3389127c410', 1, '2027-01-13 09:00:00.000009+00'),
  ('17b91bec128166984bf28f5d642637cfbd04937cff617c4a84be1d0cb8212a0a', 1, '2027-01-12 09:10:00.000014+00'),
  ('c32e878a0de486de534180eaeee54c69951c1d3038b2764f4015c4aceb986ff5', 1, '2027-01-13 09:00:00.000016+00'),
  ('31b5526a923d55813c6dd51665ddfaed33cdcbb5ad82bbb421191ef0ce8c682e', 2, '2027-01-12 09:10:00.000022+00'),
  ('1b882b3618cd6c698a90cd6b25db27516308edad48d39069fa1a0f2cbd91e85e', 1, '2027-01-13 09:00:00.000026+00'),
  ('a4e4715fa467ffec88b9a35915773970395e688136973d4ae60ea77f94923bcf', 1, '2027-01-13 09:00:00.000026+00'),
  ('827d62a60096508d7a1d12958edb4a3768893a18b3d4b584172aaa261919148a', 1, '2027-01-12 10:00:00.000028+00'),
  ('e5bb0d4e978589018cc1ea10c2258ec53e24209c4b877a49b7523ef26ce403ff', 2, '2027-01-12 09:10:00.000007+00'),
  ('68e2650bc93e28bd8c5e4135b23ee3d6c53bf673cae6e9878c0ce0238a703797', 1, '2027-01-12 10:00:00.000042+00'),
  ('4f6f2e959b61b0225edad515cfce0bd3488c05b6aaaf2f501cbdbaa05f6282fb', 1, '2027-01-12 09:10:00.000048+00'),
  ('d424ea4b41cc9ba1166ffbe27a0bc9fe561800fcb43bd27dfc955d331e392e41', 3, '2027-01-12 10:00:00.000027+00'),
  ('15a0e342a899658ae2dd76674a04c56dbd14b62634c66e17c67d92aea854c0b1', 1, '2027-01-12 10:00:00.000087+00'),
  ('4e34a4b0b3489bc7f95cd5c8ae1b85fcae127574089f1d9f0465a855ffce6ba5', 3, '2027-01-12 10:00:00.00003+00'),
  ('d29af6c2704d62d8759926bdc6993608fa79fb0fdb2042eccf869d435820c246', 1, '2027-01-12 09:01:00.000092+00');

INSERT INTO reviews (id, job_id, workshop_id, stars, text, created_at) VALUES
  ('74624132-c2e0-4db9-9605-8695a41677a8', 'd070ac60-7652-4410-96de-40f41c7bd820', '48b6cc4d-4f21-424a-93b4-73b87845aedd', 4, 'Came quickly.', '2027-01-12 09:00:00.000038+00');

INSERT INTO service_records (id, vehicle_id, job_id, idempotency_key, category, date, mileage_km, description, amount_cents) VALUES
  ('cde6686c-8e3e-4b7e-abc0-0e38dc82321a', '3fdfeed8-7511-4cd4-8e35-5c56787bebc1', 'd070ac60-7652-4410-96de-40f41c7bd820', NULL, NULL, '2027-01-12', 96400, 'Replaced the terminal.', 7500),
  ('ea277559-bce6-4779-a72b-8cd65e21e63c', '3fdfeed8-7511-4cd4-8e35-5c56787bebc1', 'c065c5a6-6713-4882-b067-c7b201a43fa2', NULL, NULL, '2027-01-12', 96400, '', 10000);

INSERT INTO vehicle_documents (id, vehicle_id, kind, media_id, expires_on, remind_at, created_at) VALUES
  ('58a371c1-c676-4a23-a3a9-3f327dddf709', '3fdfeed8-7511-4cd4-8e35-5c56787bebc1', 'insurance', '7926bd7c-a8f6-4952-9658-6c708340cf13', NULL, NULL, '2027-01-12 09:00:00.000023+00');
