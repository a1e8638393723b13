-- The schema after migrations 0000 and 0001, from which a new database starts. Never edit it.
CREATE TABLE `day_activities` (
	`date` text PRIMARY KEY NOT NULL,
	`cards_studied` integer DEFAULT 0 NOT NULL,
	`reading_sec` integer DEFAULT 0 NOT NULL,
	`focus_sec` integer DEFAULT 0 NOT NULL,
	`new_card_count` integer DEFAULT 0 NOT NULL,
	`known_count_change` integer DEFAULT 0 NOT NULL,
	`streak_length` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `focus_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`planned_min` integer NOT NULL,
	`actual_sec` integer NOT NULL,
	`completed` integer NOT NULL,
	`started_at` integer NOT NULL,
	`label` text,
	`seconds_by_day` text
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
	`actual_page` integer,
	`book_id` text REFERENCES books(id) ON DELETE set null,
	`seconds_by_day` text
);
--> statement-breakpoint
CREATE INDEX `reading_sessions_by_start` ON `reading_sessions` (`started_at`);
--> statement-breakpoint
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
	`day_key` text NOT NULL,
	`bean_id` text REFERENCES beans(id) ON DELETE set null,
	`duration_sec` integer,
	`grind_setting` text,
	`temp_c` real,
	`recipe_id` text,
	`recipe_name` text
);
--> statement-breakpoint
CREATE INDEX `brew_logs_by_time` ON `brew_logs` (`brewed_at`);
--> statement-breakpoint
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
	`kind` text DEFAULT 'basic' NOT NULL,
	`note_id` text,
	`variant` integer DEFAULT 0 NOT NULL,
	`topic` text DEFAULT '' NOT NULL,
	`front_media` text DEFAULT '[]' NOT NULL,
	`back_media` text DEFAULT '[]' NOT NULL,
	`occlusion_boxes` text DEFAULT '[]' NOT NULL,
	`sequence_number` integer,
	`import_key` text,
	`mastery_level` text DEFAULT 'new' NOT NULL,
	`miss_bitmask` integer DEFAULT 0 NOT NULL,
	`is_weak` integer DEFAULT false NOT NULL,
	`is_starred` integer DEFAULT false NOT NULL,
	`is_suspended` integer DEFAULT false NOT NULL,
	`last_session_id` text,
	`last_studied_date` text,
	FOREIGN KEY (`set_id`) REFERENCES `sets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `cards_by_set` ON `cards` (`set_id`,`position`);
--> statement-breakpoint
CREATE INDEX `cards_by_studied_at` ON `cards` (`set_id`,`studied_at`) WHERE "cards"."studied_at" is not null;
--> statement-breakpoint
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
	`last_studied_at` integer,
	`exam_date` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`sort_index` integer DEFAULT 0 NOT NULL,
	`resume_card_id` text,
	`resume_mode` text DEFAULT 'study' NOT NULL,
	`exam_plan_start_date` text,
	`should_hide_answer` integer DEFAULT false NOT NULL,
	`should_swap_sides` integer DEFAULT false NOT NULL,
	`is_flip_mode` integer DEFAULT false NOT NULL,
	`is_first_letter_mode` integer DEFAULT false NOT NULL,
	`should_shuffle` integer DEFAULT false NOT NULL,
	`has_reverse_cards` integer DEFAULT false NOT NULL,
	`front_language` text,
	`back_language` text,
	FOREIGN KEY (`folder_id`) REFERENCES `folders`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sets_by_folder` ON `sets` (`folder_id`);
--> statement-breakpoint
CREATE INDEX `sets_by_last_studied` ON `sets` (`last_studied_at`);
--> statement-breakpoint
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
	`is_suspended` integer DEFAULT false NOT NULL,
	`last_reviewed_at` integer,
	`stability` real,
	`difficulty` real,
	FOREIGN KEY (`card_id`) REFERENCES `cards`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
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
	`expiry_observed_date` text,
	`is_restoring` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `beans` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`roaster` text,
	`roast_date` text,
	`bag_weight_g` real,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `custom_recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`method_id` text NOT NULL,
	`name` text NOT NULL,
	`coffee_g` real NOT NULL,
	`temp_c` real,
	`grind` text NOT NULL,
	`ice_g` real NOT NULL,
	`bypass_g` real NOT NULL,
	`preparation` text NOT NULL,
	`steps` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `custom_teas` (
	`id` text PRIMARY KEY NOT NULL,
	`tea_id` text NOT NULL,
	`style` text NOT NULL,
	`name` text NOT NULL,
	`grams_per_100ml` real NOT NULL,
	`temp_c` real NOT NULL,
	`steep_sec` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `data_versions` (
	`id` integer PRIMARY KEY NOT NULL,
	`generation_id` text NOT NULL,
	`commit_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `import_draft_entries` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `passage_progress` (
	`first_card_id` text NOT NULL,
	`last_card_id` text NOT NULL,
	`checksum` integer DEFAULT 0 NOT NULL,
	`stage` text DEFAULT 'read' NOT NULL,
	`hidden_percent` integer DEFAULT 0 NOT NULL,
	`resume_word_index` integer DEFAULT 0 NOT NULL,
	`missed_indexes` text DEFAULT '[]' NOT NULL,
	`best_accuracy_percent` integer,
	`is_passed` integer DEFAULT false NOT NULL,
	`miss_counts` text DEFAULT '[]' NOT NULL,
	`recited_date` text,
	`updated_at` integer NOT NULL,
	PRIMARY KEY(`first_card_id`, `last_card_id`)
);
--> statement-breakpoint
CREATE TABLE `practice_exams` (
	`id` text PRIMARY KEY NOT NULL,
	`scope_id` text NOT NULL,
	`question_count` integer NOT NULL,
	`correct_count` integer NOT NULL,
	`duration_sec` integer NOT NULL,
	`finished_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `practice_exams_by_scope` ON `practice_exams` (`scope_id`,`finished_at`);
--> statement-breakpoint
CREATE TABLE `staged_cards` (
	`id` text NOT NULL,
	`set_id` text NOT NULL,
	`position` integer NOT NULL,
	`stage` text NOT NULL,
	`studied_at` integer,
	`search_text` text NOT NULL,
	`front` text NOT NULL,
	`back` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`kind` text DEFAULT 'basic' NOT NULL,
	`note_id` text,
	`variant` integer DEFAULT 0 NOT NULL,
	`topic` text DEFAULT '' NOT NULL,
	`front_media` text DEFAULT '[]' NOT NULL,
	`back_media` text DEFAULT '[]' NOT NULL,
	`occlusion_boxes` text DEFAULT '[]' NOT NULL,
	`sequence_number` integer,
	`import_key` text,
	`mastery_level` text DEFAULT 'new' NOT NULL,
	`miss_bitmask` integer DEFAULT 0 NOT NULL,
	`is_weak` integer DEFAULT false NOT NULL,
	`is_starred` integer DEFAULT false NOT NULL,
	`is_suspended` integer DEFAULT false NOT NULL,
	`last_session_id` text,
	`last_studied_date` text
);
--> statement-breakpoint
CREATE INDEX `staged_cards_by_set` ON `staged_cards` (`set_id`);
--> statement-breakpoint
CREATE TABLE `staged_srs_states` (
	`card_id` text NOT NULL,
	`set_id` text NOT NULL,
	`is_suspended` integer DEFAULT false NOT NULL,
	`ease` real NOT NULL,
	`interval_days` real NOT NULL,
	`reps` integer NOT NULL,
	`lapses` integer NOT NULL,
	`due_at` integer NOT NULL,
	`last_grade` text,
	`state` text NOT NULL,
	`last_reviewed_at` integer,
	`stability` real,
	`difficulty` real
);
--> statement-breakpoint
CREATE INDEX `staged_srs_states_by_set` ON `staged_srs_states` (`set_id`);
--> statement-breakpoint
CREATE TABLE `answer_logs` (
	`id` integer PRIMARY KEY NOT NULL,
	`card_id` text NOT NULL,
	`answered_at` integer NOT NULL,
	`mode` text NOT NULL,
	`result` text NOT NULL,
	`grade` text,
	`duration_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `answer_logs_by_card` ON `answer_logs` (`card_id`);
--> statement-breakpoint
CREATE TABLE `selection_resume_points` (
	`id` integer PRIMARY KEY NOT NULL,
	`selection` text NOT NULL,
	`passed_card_ids` text NOT NULL,
	`pending_card_ids` text NOT NULL,
	`remaining_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `books` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`author` text,
	`page_count` integer,
	`cover_file_name` text,
	`current_page` integer NOT NULL,
	`pages_per_cue` integer NOT NULL,
	`minutes_per_cue` real NOT NULL,
	`created_at` integer NOT NULL,
	`last_opened_at` integer NOT NULL,
	`finished_at` integer
);
--> statement-breakpoint
CREATE INDEX `books_by_shelf` ON `books` (`finished_at`,`last_opened_at`);
--> statement-breakpoint
CREATE TABLE `focus_birds` (
	`id` text PRIMARY KEY NOT NULL,
	`species_id` text NOT NULL,
	`day_key` text NOT NULL,
	`earned_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `focus_birds_by_day` ON `focus_birds` (`day_key`,`earned_at`);
--> statement-breakpoint
CREATE TABLE `trashed_cards` (
	`entry_id` text NOT NULL,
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
	`kind` text DEFAULT 'basic' NOT NULL,
	`note_id` text,
	`variant` integer DEFAULT 0 NOT NULL,
	`topic` text DEFAULT '' NOT NULL,
	`front_media` text DEFAULT '[]' NOT NULL,
	`back_media` text DEFAULT '[]' NOT NULL,
	`occlusion_boxes` text DEFAULT '[]' NOT NULL,
	`sequence_number` integer,
	`import_key` text,
	`mastery_level` text DEFAULT 'new' NOT NULL,
	`miss_bitmask` integer DEFAULT 0 NOT NULL,
	`is_weak` integer DEFAULT false NOT NULL,
	`is_starred` integer DEFAULT false NOT NULL,
	`is_suspended` integer DEFAULT false NOT NULL,
	`last_session_id` text,
	`last_studied_date` text,
	FOREIGN KEY (`entry_id`) REFERENCES `trash_entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `trashed_cards_by_entry` ON `trashed_cards` (`entry_id`);
--> statement-breakpoint
CREATE INDEX `trashed_cards_by_set` ON `trashed_cards` (`set_id`,`position`);
--> statement-breakpoint
CREATE TABLE `trashed_folders` (
	`entry_id` text NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`sort_index` integer NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`entry_id`, `id`),
	FOREIGN KEY (`entry_id`) REFERENCES `trash_entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `trashed_sets` (
	`entry_id` text NOT NULL,
	`id` text NOT NULL,
	`folder_id` text NOT NULL,
	`name` text NOT NULL,
	`sort_index` integer DEFAULT 0 NOT NULL,
	`default_format` text NOT NULL,
	`flock_size` integer NOT NULL,
	`resume_card_id` text,
	`resume_mode` text DEFAULT 'study' NOT NULL,
	`last_studied_at` integer,
	`exam_date` text,
	`exam_plan_start_date` text,
	`should_hide_answer` integer DEFAULT false NOT NULL,
	`should_swap_sides` integer DEFAULT false NOT NULL,
	`is_flip_mode` integer DEFAULT false NOT NULL,
	`is_first_letter_mode` integer DEFAULT false NOT NULL,
	`should_shuffle` integer DEFAULT false NOT NULL,
	`has_reverse_cards` integer DEFAULT false NOT NULL,
	`front_language` text,
	`back_language` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	PRIMARY KEY(`entry_id`, `id`),
	FOREIGN KEY (`entry_id`) REFERENCES `trash_entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `trashed_srs_states` (
	`entry_id` text NOT NULL,
	`card_id` text PRIMARY KEY NOT NULL,
	`set_id` text NOT NULL,
	`is_suspended` integer DEFAULT false NOT NULL,
	`ease` real NOT NULL,
	`interval_days` real NOT NULL,
	`reps` integer NOT NULL,
	`lapses` integer NOT NULL,
	`due_at` integer NOT NULL,
	`last_grade` text,
	`state` text NOT NULL,
	`last_reviewed_at` integer,
	`stability` real,
	`difficulty` real,
	FOREIGN KEY (`entry_id`) REFERENCES `trash_entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `trashed_srs_states_by_entry` ON `trashed_srs_states` (`entry_id`);
--> statement-breakpoint
CREATE INDEX `study_sessions_by_set` ON `study_sessions` (`set_id`,`ended_at`);
--> statement-breakpoint
CREATE INDEX `cards_by_mastery` ON `cards` (`set_id`,`is_suspended`,`mastery_level`,`position`);
--> statement-breakpoint
CREATE INDEX `cards_by_weakness` ON `cards` (`set_id`,`position`) WHERE "cards"."is_weak";
--> statement-breakpoint
CREATE INDEX `cards_by_star` ON `cards` (`set_id`,`position`) WHERE "cards"."is_starred";
--> statement-breakpoint
CREATE INDEX `cards_by_short_front` ON `cards` (lower("front"),`set_id`) WHERE length("cards"."front") <= 40;
--> statement-breakpoint
CREATE INDEX `cards_by_short_back` ON `cards` (lower("back"),`set_id`) WHERE length("cards"."back") <= 40;
--> statement-breakpoint
CREATE INDEX `cards_by_note` ON `cards` (`note_id`) WHERE "cards"."note_id" is not null;
--> statement-breakpoint
CREATE INDEX `cards_by_import_key` ON `cards` (`import_key`) WHERE "cards"."import_key" is not null;
--> statement-breakpoint
CREATE INDEX `cards_by_stage` ON `cards` (`stage`,`is_suspended`,`set_id`,`position`);
--> statement-breakpoint
CREATE INDEX `srs_states_by_due` ON `srs_states` (`is_suspended`,`due_at`);
--> statement-breakpoint
CREATE INDEX `srs_states_by_set` ON `srs_states` (`set_id`,`is_suspended`,`due_at`);
--> statement-breakpoint
CREATE INDEX `srs_states_by_state` ON `srs_states` (`state`,`is_suspended`,`due_at`);
--> statement-breakpoint
CREATE INDEX `day_activities_by_streak` ON `day_activities` (`streak_length`);
--> statement-breakpoint
CREATE INDEX `focus_sessions_by_start` ON `focus_sessions` (`started_at`);
--> statement-breakpoint
CREATE INDEX `reading_sessions_by_book` ON `reading_sessions` (`book_id`,`started_at`);
--> statement-breakpoint
CREATE INDEX `brew_logs_by_bean` ON `brew_logs` (`bean_id`,`method_id`,`brewed_at`,`coffee_g`);
--> statement-breakpoint
CREATE INDEX `brew_logs_by_rating` ON `brew_logs` (`bean_id`,`method_id`,`rating`,`brewed_at`);
--> statement-breakpoint
CREATE INDEX `sets_by_exam_date` ON `sets` (`exam_date`);
