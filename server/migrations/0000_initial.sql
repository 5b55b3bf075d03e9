CREATE TABLE `devices` (
	`session_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`push_token` varchar(512) character set ascii collate ascii_bin NOT NULL,
	`platform` enum('ios','android') NOT NULL,
	CONSTRAINT `devices_session_id` PRIMARY KEY(`session_id`),
	CONSTRAINT `devices_push_token` UNIQUE(`push_token`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`refresh_token_hash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`previous_refresh_token_hash` varchar(64) character set ascii collate ascii_bin,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `sessions_id` PRIMARY KEY(`id`),
	CONSTRAINT `sessions_refresh_token` UNIQUE(`refresh_token_hash`),
	CONSTRAINT `sessions_previous_token` UNIQUE(`previous_refresh_token_hash`)
);
--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`email_hash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`code_hash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`failed_attempt_count` tinyint NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `sign_in_codes_email_hash` PRIMARY KEY(`email_hash`)
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`auth_subject` varchar(254) character set ascii collate ascii_bin,
	`email_hash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`role` enum('member','moderator') NOT NULL DEFAULT 'member',
	`status` enum('active','suspended','deleted') NOT NULL DEFAULT 'active',
	`created_at` datetime(3) NOT NULL,
	`setup_completed_at` datetime(3),
	CONSTRAINT `users_id` PRIMARY KEY(`id`),
	CONSTRAINT `users_auth_subject` UNIQUE(`auth_subject`)
);
--> statement-breakpoint
CREATE TABLE `purchases` (
	`transaction_id` varchar(128) character set ascii collate ascii_bin NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`product_id` enum('m1','m3','m12','points500','points1000','points2500') NOT NULL,
	`credited_points` int NOT NULL DEFAULT 0,
	`created_at` datetime(3) NOT NULL,
	`refunded_at` datetime(3),
	CONSTRAINT `purchases_transaction_id` PRIMARY KEY(`transaction_id`)
);
--> statement-breakpoint
CREATE TABLE `subscriptions` (
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`term` enum('m1','m3','m12') NOT NULL,
	`will_renew` boolean NOT NULL,
	`current_period_end` datetime(3) NOT NULL,
	`provider_id` varchar(128) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `subscriptions_user_id` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `conversations` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`starter_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`last_sequence` int NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `conversations_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`conversation_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`sequence` int NOT NULL,
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`sender_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`client_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` enum('text','photo','gift') NOT NULL,
	`body` text,
	`photo_id` char(36) character set ascii collate ascii_bin,
	`gift_send_id` char(36) character set ascii collate ascii_bin,
	`sent_at` datetime(3) NOT NULL,
	CONSTRAINT `messages_conversation_id_sequence_pk` PRIMARY KEY(`conversation_id`,`sequence`),
	CONSTRAINT `messages_id` UNIQUE(`id`),
	CONSTRAINT `messages_client_id` UNIQUE(`sender_id`,`client_id`)
);
--> statement-breakpoint
CREATE TABLE `participants` (
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`other_member_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`conversation_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`sent_sequence` int NOT NULL DEFAULT 0,
	`delivered_sequence` int NOT NULL DEFAULT 0,
	`read_sequence` int NOT NULL DEFAULT 0,
	`cleared_sequence` int NOT NULL DEFAULT 0,
	`unread_count` int NOT NULL DEFAULT 0,
	`last_message_at` datetime(3) NOT NULL,
	CONSTRAINT `participants_user_id_other_member_id_pk` PRIMARY KEY(`user_id`,`other_member_id`),
	CONSTRAINT `participants_conversation` UNIQUE(`conversation_id`,`user_id`)
);
--> statement-breakpoint
CREATE TABLE `feed_posts` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` enum('status','photo','joined') NOT NULL,
	`text` varchar(200),
	`photo_id` char(36) character set ascii collate ascii_bin,
	`is_deleted` boolean NOT NULL DEFAULT false,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `feed_posts_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `feed_rows` (
	`is_city_only` boolean NOT NULL,
	`cell_key` int NOT NULL,
	`latitude_e_2` smallint NOT NULL,
	`longitude_e_2` smallint NOT NULL,
	`post_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `feed_rows_position` PRIMARY KEY(`is_city_only`,`cell_key`,`latitude_e_2`,`longitude_e_2`,`post_id`),
	CONSTRAINT `feed_rows_post` UNIQUE(`post_id`)
);
--> statement-breakpoint
CREATE TABLE `gift_sends` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`gift_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`from_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`to_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`note` varchar(100),
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `gift_sends_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `gifts` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`name` varchar(40) NOT NULL,
	`icon` varchar(32) character set ascii collate ascii_bin NOT NULL,
	`point_cost` int NOT NULL,
	`active` boolean NOT NULL DEFAULT true,
	CONSTRAINT `gifts_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `accepted_invites` (
	`invitee_email_hash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`inviter_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`is_rewarded` boolean NOT NULL,
	`accepted_at` datetime(3) NOT NULL,
	CONSTRAINT `accepted_invites_invitee_email_hash` PRIMARY KEY(`invitee_email_hash`)
);
--> statement-breakpoint
CREATE TABLE `invite_codes` (
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`code` varchar(12) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `invite_codes_user_id` PRIMARY KEY(`user_id`),
	CONSTRAINT `invite_codes_code` UNIQUE(`code`)
);
--> statement-breakpoint
CREATE TABLE `job_leases` (
	`job_name` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `job_leases_job_name` PRIMARY KEY(`job_name`)
);
--> statement-breakpoint
CREATE TABLE `location_settings` (
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`mode` enum('off','city','approximate') NOT NULL,
	`latitude_e_2` smallint NOT NULL,
	`longitude_e_2` smallint NOT NULL,
	`city_id` int NOT NULL,
	`city_name` varchar(200) NOT NULL,
	`protected_country_code` varchar(2) character set ascii collate ascii_bin,
	`change_count` tinyint NOT NULL DEFAULT 0,
	`change_window_ends_at` datetime(3),
	`updated_at` datetime(3) NOT NULL,
	CONSTRAINT `location_settings_user_id` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `moderation_actions` (
	`id` bigint AUTO_INCREMENT NOT NULL,
	`moderator_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`member_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` enum('approvePhoto','hidePhoto','warn','suspend','liftSuspension','dismiss') NOT NULL,
	`reason` enum('spam','nudity','underage','abuse','other'),
	`report_id` char(36) character set ascii collate ascii_bin,
	`photo_id` char(36) character set ascii collate ascii_bin,
	`created_at` datetime(3) NOT NULL,
	`acknowledged_at` datetime(3),
	CONSTRAINT `moderation_actions_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `pending_erasures` (
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`requested_at` datetime(3) NOT NULL,
	CONSTRAINT `pending_erasures_user_id` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `report_photos` (
	`report_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`sort_order` tinyint NOT NULL,
	`photo_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`source_photo_id` char(36) character set ascii collate ascii_bin NOT NULL,
	CONSTRAINT `report_photos_report_id_sort_order_pk` PRIMARY KEY(`report_id`,`sort_order`)
);
--> statement-breakpoint
CREATE TABLE `reports` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`reporter_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`target_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`subject_kind` enum('member','photo','post','conversation','message') NOT NULL,
	`reason` enum('spam','nudity','underage','abuse','other') NOT NULL,
	`text` text,
	`evidence` mediumtext NOT NULL,
	`priority` tinyint NOT NULL,
	`state` enum('open','actioned','dismissed') NOT NULL DEFAULT 'open',
	`created_at` datetime(3) NOT NULL,
	`closed_at` datetime(3),
	CONSTRAINT `reports_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `suspensions` (
	`email_hash` varchar(64) character set ascii collate ascii_bin NOT NULL,
	`reason` enum('spam','nudity','underage','abuse','other') NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `suspensions_email_hash` PRIMARY KEY(`email_hash`)
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`purpose` enum('profile','chat','evidence') NOT NULL,
	`recipient_id` char(36) character set ascii collate ascii_bin,
	`sort_order` tinyint NOT NULL DEFAULT 0,
	`state` enum('pending','approved','hidden') NOT NULL,
	`thumbhash` varchar(48) character set ascii collate ascii_bin NOT NULL,
	`width` smallint NOT NULL,
	`height` smallint NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `photos_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `point_entries` (
	`id` bigint AUTO_INCREMENT NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`delta` int NOT NULL,
	`balance_after` int NOT NULL,
	`reason` enum('purchase','daily','profileComplete','invite','gift','boost','spotlight','viewers','refund') NOT NULL,
	`ref_id` varchar(128) character set ascii collate ascii_bin NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `point_entries_id` PRIMARY KEY(`id`),
	CONSTRAINT `point_entries_idempotency` UNIQUE(`user_id`,`reason`,`ref_id`)
);
--> statement-breakpoint
CREATE TABLE `promotions` (
	`id` char(36) character set ascii collate ascii_bin NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`kind` enum('boost','spotlight') NOT NULL,
	`starts_at` datetime(3) NOT NULL,
	`ends_at` datetime(3) NOT NULL,
	CONSTRAINT `promotions_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `notification_settings` (
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`messages` boolean NOT NULL DEFAULT true,
	`gifts` boolean NOT NULL DEFAULT true,
	`viewers` boolean NOT NULL DEFAULT true,
	`feed` boolean NOT NULL DEFAULT false,
	CONSTRAINT `notification_settings_user_id` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `privacy_settings` (
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`show_in_explore` boolean NOT NULL DEFAULT true,
	`show_in_viewers` boolean NOT NULL DEFAULT true,
	`message_from` enum('everyone','premiumOrFavorites') NOT NULL DEFAULT 'everyone',
	CONSTRAINT `privacy_settings_user_id` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`display_name` varchar(30) NOT NULL,
	`birth_date` date NOT NULL,
	`bio` varchar(500) NOT NULL,
	`tags` varchar(255) character set ascii NOT NULL,
	`looking_for` varchar(255) character set ascii NOT NULL,
	`height_cm` smallint,
	`body_type` enum('slim','average','athletic','muscular','stocky','large'),
	`position` enum('top','versTop','versatile','versBottom','bottom','side'),
	`relationship` enum('single','dating','partnered','married','open'),
	`languages` varchar(255) character set ascii NOT NULL,
	`main_photo_id` char(36) character set ascii collate ascii_bin,
	`main_photo_thumbhash` varchar(48) character set ascii collate ascii_bin,
	`last_active_at` datetime(3) NOT NULL,
	CONSTRAINT `profiles_user_id` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `blocks` (
	`blocker_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`blocked_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `blocks_blocker_id_blocked_id_pk` PRIMARY KEY(`blocker_id`,`blocked_id`)
);
--> statement-breakpoint
CREATE TABLE `favorites` (
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`favorite_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `favorites_user_id_favorite_id_pk` PRIMARY KEY(`user_id`,`favorite_id`)
);
--> statement-breakpoint
CREATE TABLE `search_rows` (
	`is_city_only` boolean NOT NULL,
	`cell_key` int NOT NULL,
	`latitude_e_2` smallint NOT NULL,
	`longitude_e_2` smallint NOT NULL,
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`show_in_explore` boolean NOT NULL,
	`has_photo` boolean NOT NULL,
	`birth_date` date NOT NULL,
	`looking_for_mask` tinyint NOT NULL,
	`tag_mask` bigint NOT NULL,
	`language_mask` bigint NOT NULL,
	`height_cm` smallint,
	`body_type` enum('slim','average','athletic','muscular','stocky','large'),
	`position` enum('top','versTop','versatile','versBottom','bottom','side'),
	`relationship` enum('single','dating','partnered','married','open'),
	`joined_at` datetime(3) NOT NULL,
	`last_active_at` datetime(3) NOT NULL,
	`boost_ends_at` datetime(3),
	`spotlight_ends_at` datetime(3),
	CONSTRAINT `search_rows_position` PRIMARY KEY(`is_city_only`,`cell_key`,`latitude_e_2`,`longitude_e_2`,`user_id`),
	CONSTRAINT `search_rows_user` UNIQUE(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `profile_views` (
	`viewed_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`viewed_at` datetime(3) NOT NULL,
	`viewer_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`is_latest` boolean NOT NULL DEFAULT true,
	`previous_viewed_at` datetime(3),
	`visibility` enum('listed','blocked','hidden') NOT NULL DEFAULT 'listed',
	CONSTRAINT `profile_views_viewed_id_viewed_at_viewer_id_pk` PRIMARY KEY(`viewed_id`,`viewed_at`,`viewer_id`)
);
--> statement-breakpoint
CREATE TABLE `viewer_list_states` (
	`user_id` char(36) character set ascii collate ascii_bin NOT NULL,
	`seen_at` datetime(3),
	`unlocked_until` datetime(3),
	`notified_at` datetime(3),
	CONSTRAINT `viewer_list_states_user_id` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
ALTER TABLE `devices` ADD CONSTRAINT `devices_session_id_sessions_id_fk` FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `purchases` ADD CONSTRAINT `purchases_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `subscriptions` ADD CONSTRAINT `subscriptions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `conversations` ADD CONSTRAINT `conversations_starter_id_users_id_fk` FOREIGN KEY (`starter_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `messages` ADD CONSTRAINT `messages_conversation_id_conversations_id_fk` FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `messages` ADD CONSTRAINT `messages_sender_id_users_id_fk` FOREIGN KEY (`sender_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `participants` ADD CONSTRAINT `participants_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `participants` ADD CONSTRAINT `participants_other_member_id_users_id_fk` FOREIGN KEY (`other_member_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `participants` ADD CONSTRAINT `participants_conversation_id_conversations_id_fk` FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `feed_posts` ADD CONSTRAINT `feed_posts_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `feed_posts` ADD CONSTRAINT `feed_posts_photo_id_photos_id_fk` FOREIGN KEY (`photo_id`) REFERENCES `photos`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `feed_rows` ADD CONSTRAINT `feed_rows_post_id_feed_posts_id_fk` FOREIGN KEY (`post_id`) REFERENCES `feed_posts`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `gift_sends` ADD CONSTRAINT `gift_sends_gift_id_gifts_id_fk` FOREIGN KEY (`gift_id`) REFERENCES `gifts`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `gift_sends` ADD CONSTRAINT `gift_sends_from_id_users_id_fk` FOREIGN KEY (`from_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `gift_sends` ADD CONSTRAINT `gift_sends_to_id_users_id_fk` FOREIGN KEY (`to_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `accepted_invites` ADD CONSTRAINT `accepted_invites_inviter_id_users_id_fk` FOREIGN KEY (`inviter_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `invite_codes` ADD CONSTRAINT `invite_codes_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `location_settings` ADD CONSTRAINT `location_settings_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `moderation_actions` ADD CONSTRAINT `moderation_actions_moderator_id_users_id_fk` FOREIGN KEY (`moderator_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `moderation_actions` ADD CONSTRAINT `moderation_actions_member_id_users_id_fk` FOREIGN KEY (`member_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `pending_erasures` ADD CONSTRAINT `pending_erasures_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `report_photos` ADD CONSTRAINT `report_photos_report_id_reports_id_fk` FOREIGN KEY (`report_id`) REFERENCES `reports`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `report_photos` ADD CONSTRAINT `report_photos_photo_id_photos_id_fk` FOREIGN KEY (`photo_id`) REFERENCES `photos`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `reports` ADD CONSTRAINT `reports_reporter_id_users_id_fk` FOREIGN KEY (`reporter_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `reports` ADD CONSTRAINT `reports_target_id_users_id_fk` FOREIGN KEY (`target_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `photos` ADD CONSTRAINT `photos_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `point_entries` ADD CONSTRAINT `point_entries_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `promotions` ADD CONSTRAINT `promotions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `notification_settings` ADD CONSTRAINT `notification_settings_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `privacy_settings` ADD CONSTRAINT `privacy_settings_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `profiles` ADD CONSTRAINT `profiles_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `blocks` ADD CONSTRAINT `blocks_blocker_id_users_id_fk` FOREIGN KEY (`blocker_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `blocks` ADD CONSTRAINT `blocks_blocked_id_users_id_fk` FOREIGN KEY (`blocked_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `favorites` ADD CONSTRAINT `favorites_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `favorites` ADD CONSTRAINT `favorites_favorite_id_users_id_fk` FOREIGN KEY (`favorite_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `profile_views` ADD CONSTRAINT `profile_views_viewed_id_users_id_fk` FOREIGN KEY (`viewed_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `profile_views` ADD CONSTRAINT `profile_views_viewer_id_users_id_fk` FOREIGN KEY (`viewer_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `viewer_list_states` ADD CONSTRAINT `viewer_list_states_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `sessions_expires_at` ON `sessions` (`expires_at`);--> statement-breakpoint
CREATE INDEX `users_email_hash` ON `users` (`email_hash`);--> statement-breakpoint
CREATE INDEX `purchases_member` ON `purchases` (`user_id`);--> statement-breakpoint
CREATE INDEX `conversations_starter` ON `conversations` (`starter_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `participants_recent` ON `participants` (`user_id`,`last_message_at`);--> statement-breakpoint
CREATE INDEX `feed_posts_author` ON `feed_posts` (`user_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `feed_posts_created_at` ON `feed_posts` (`created_at`);--> statement-breakpoint
CREATE INDEX `feed_rows_author` ON `feed_rows` (`user_id`);--> statement-breakpoint
CREATE INDEX `feed_rows_recent` ON `feed_rows` (`created_at`,`post_id`);--> statement-breakpoint
CREATE INDEX `accepted_invites_inviter` ON `accepted_invites` (`inviter_id`,`accepted_at`);--> statement-breakpoint
CREATE INDEX `moderation_actions_member` ON `moderation_actions` (`member_id`,`kind`);--> statement-breakpoint
CREATE INDEX `reports_queue` ON `reports` (`state`,`priority`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `reports_closed_at` ON `reports` (`closed_at`);--> statement-breakpoint
CREATE INDEX `suspensions_created_at` ON `suspensions` (`created_at`,`email_hash`);--> statement-breakpoint
CREATE INDEX `photos_owner` ON `photos` (`user_id`,`purpose`,`sort_order`);--> statement-breakpoint
CREATE INDEX `photos_review_queue` ON `photos` (`state`,`created_at`);--> statement-breakpoint
CREATE INDEX `photos_unsent` ON `photos` (`purpose`,`recipient_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `point_entries_history` ON `point_entries` (`user_id`,`id`);--> statement-breakpoint
CREATE INDEX `promotions_active` ON `promotions` (`kind`,`ends_at`,`starts_at`,`user_id`);--> statement-breakpoint
CREATE INDEX `promotions_member` ON `promotions` (`user_id`,`kind`,`ends_at`);--> statement-breakpoint
CREATE INDEX `blocks_blocked` ON `blocks` (`blocked_id`,`blocker_id`);--> statement-breakpoint
CREATE INDEX `blocks_recent` ON `blocks` (`blocker_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `favorites_recent` ON `favorites` (`user_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `search_rows_boost` ON `search_rows` (`boost_ends_at`);--> statement-breakpoint
CREATE INDEX `search_rows_spotlight` ON `search_rows` (`spotlight_ends_at`);--> statement-breakpoint
CREATE INDEX `profile_views_pair` ON `profile_views` (`viewer_id`,`viewed_id`,`viewed_at`);--> statement-breakpoint
CREATE INDEX `profile_views_viewed_at` ON `profile_views` (`viewed_at`);