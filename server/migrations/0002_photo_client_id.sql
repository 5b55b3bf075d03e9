ALTER TABLE `photos` ADD `client_id` char(36) character set ascii collate ascii_bin;--> statement-breakpoint
ALTER TABLE `photos` ADD CONSTRAINT `photos_client_id` UNIQUE(`user_id`,`client_id`);