DROP TABLE notifications, sign_in_failures, sessions, accounts, couples;
