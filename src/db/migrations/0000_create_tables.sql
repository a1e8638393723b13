CREATE TABLE `day_activities` (
	`date` text PRIMARY KEY NOT NULL,
	`cards_studied` integer DEFAULT 0 NOT NULL,
	`reading_sec` integer DEFAULT 0 NOT NULL,
	`focus_sec` integer DEFAULT 0 NOT NULL,
	`new_card_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `focus_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`planned_min` integer NOT NULL,
	`actual_sec` integer NOT NULL,
	`completed` integer NOT NULL,
	`started_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reading_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`pages_per_cue` integer NOT NULL,
	`minutes_per_cue` real NOT NULL,
	`started_at` integer NOT NULL,
	`duration_sec` integer NOT NULL,
	`cues` integer NOT NULL,
	`start_page` integer NOT NULL,
	`expected_page` integer NOT NULL,
	`actual_page` integer
);
--> statement-breakpoint
CREATE INDEX `reading_sessions_by_start` ON `reading_sessions` (`started_at`);--> statement-breakpoint
CREATE TABLE `study_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`set_id` text,
	`kind` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer NOT NULL,
	`cards_seen` integer NOT NULL,
	`answer_count` integer NOT NULL,
	`correct` integer NOT NULL,
	FOREIGN KEY (`set_id`) REFERENCES `sets`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `study_sessions_by_set` ON `study_sessions` (`set_id`);--> statement-breakpoint
CREATE TABLE `brew_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`method_id` text NOT NULL,
	`coffee_g` real NOT NULL,
	`water_ml` real NOT NULL,
	`yield_ml` real NOT NULL,
	`ratio` real NOT NULL,
	`rating` integer,
	`taste` text,
	`note` text,
	`brewed_at` integer NOT NULL,
	`day_key` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `brew_logs_by_time` ON `brew_logs` (`brewed_at`);--> statement-breakpoint
CREATE TABLE `cards` (
	`id` text PRIMARY KEY NOT NULL,
	`set_id` text NOT NULL,
	`position` integer NOT NULL,
	`stage` text NOT NULL,
	`studied_at` integer,
	`search_text` text NOT NULL,
	`front` text NOT NULL,
	`back` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`set_id`) REFERENCES `sets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `cards_by_set` ON `cards` (`set_id`,`position`);--> statement-breakpoint
CREATE INDEX `cards_by_stage` ON `cards` (`stage`,`set_id`,`position`);--> statement-breakpoint
CREATE INDEX `cards_by_studied_at` ON `cards` (`set_id`,`studied_at`) WHERE "cards"."studied_at" is not null;--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`sort_index` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sets` (
	`id` text PRIMARY KEY NOT NULL,
	`folder_id` text NOT NULL,
	`name` text NOT NULL,
	`default_format` text NOT NULL,
	`flock_size` integer NOT NULL,
	`resume_card_index` integer DEFAULT 0 NOT NULL,
	`last_studied_at` integer,
	`exam_date` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`folder_id`) REFERENCES `folders`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sets_by_folder` ON `sets` (`folder_id`);--> statement-breakpoint
CREATE INDEX `sets_by_last_studied` ON `sets` (`last_studied_at`);--> statement-breakpoint
CREATE TABLE `srs_states` (
	`card_id` text PRIMARY KEY NOT NULL,
	`set_id` text NOT NULL,
	`ease` real NOT NULL,
	`interval_days` real NOT NULL,
	`reps` integer NOT NULL,
	`lapses` integer NOT NULL,
	`due_at` integer NOT NULL,
	`last_grade` text,
	`state` text NOT NULL,
	FOREIGN KEY (`card_id`) REFERENCES `cards`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `srs_states_by_due` ON `srs_states` (`due_at`);--> statement-breakpoint
CREATE INDEX `srs_states_by_set` ON `srs_states` (`set_id`,`due_at`);--> statement-breakpoint
CREATE INDEX `srs_states_by_state` ON `srs_states` (`state`);--> statement-breakpoint
CREATE TABLE `setting_entries` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sound_mixes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`volumes` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `running_timers` (
	`kind` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trash_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`parent_name` text,
	`card_count` integer NOT NULL,
	`previous_card_total` integer NOT NULL,
	`deleted_at` integer NOT NULL,
	`contents` text NOT NULL
);
