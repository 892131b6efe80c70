DROP TABLE sign_in_code_requests, sign_in_codes, sessions, users;
