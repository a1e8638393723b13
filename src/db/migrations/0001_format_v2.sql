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
DROP INDEX `study_sessions_by_set`;
--> statement-breakpoint
CREATE INDEX `study_sessions_by_set` ON `study_sessions` (`set_id`,`ended_at`);
--> statement-breakpoint
DROP INDEX `cards_by_stage`;
--> statement-breakpoint
ALTER TABLE `cards` ADD `kind` text DEFAULT 'basic' NOT NULL;
--> statement-breakpoint
ALTER TABLE `cards` ADD `note_id` text;
--> statement-breakpoint
ALTER TABLE `cards` ADD `variant` integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE `cards` ADD `topic` text DEFAULT '' NOT NULL;
--> statement-breakpoint
ALTER TABLE `cards` ADD `front_media` text DEFAULT '[]' NOT NULL;
--> statement-breakpoint
ALTER TABLE `cards` ADD `back_media` text DEFAULT '[]' NOT NULL;
--> statement-breakpoint
ALTER TABLE `cards` ADD `occlusion_boxes` text DEFAULT '[]' NOT NULL;
--> statement-breakpoint
ALTER TABLE `cards` ADD `sequence_number` integer;
--> statement-breakpoint
ALTER TABLE `cards` ADD `import_key` text;
--> statement-breakpoint
ALTER TABLE `cards` ADD `mastery_level` text DEFAULT 'new' NOT NULL;
--> statement-breakpoint
ALTER TABLE `cards` ADD `miss_bitmask` integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE `cards` ADD `is_weak` integer DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE `cards` ADD `is_starred` integer DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE `cards` ADD `is_suspended` integer DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE `cards` ADD `last_session_id` text;
--> statement-breakpoint
ALTER TABLE `cards` ADD `last_studied_date` text;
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
DROP INDEX `srs_states_by_due`;
--> statement-breakpoint
DROP INDEX `srs_states_by_set`;
--> statement-breakpoint
DROP INDEX `srs_states_by_state`;
--> statement-breakpoint
ALTER TABLE `srs_states` ADD `is_suspended` integer DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE `srs_states` ADD `last_reviewed_at` integer;
--> statement-breakpoint
ALTER TABLE `srs_states` ADD `stability` real;
--> statement-breakpoint
ALTER TABLE `srs_states` ADD `difficulty` real;
--> statement-breakpoint
CREATE INDEX `srs_states_by_due` ON `srs_states` (`is_suspended`,`due_at`);
--> statement-breakpoint
CREATE INDEX `srs_states_by_set` ON `srs_states` (`set_id`,`is_suspended`,`due_at`);
--> statement-breakpoint
CREATE INDEX `srs_states_by_state` ON `srs_states` (`state`,`is_suspended`,`due_at`);
--> statement-breakpoint
ALTER TABLE `day_activities` ADD `known_count_change` integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE `day_activities` ADD `streak_length` integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
CREATE INDEX `day_activities_by_streak` ON `day_activities` (`streak_length`);
--> statement-breakpoint
ALTER TABLE `focus_sessions` ADD `label` text;
--> statement-breakpoint
ALTER TABLE `focus_sessions` ADD `seconds_by_day` text;
--> statement-breakpoint
CREATE INDEX `focus_sessions_by_start` ON `focus_sessions` (`started_at`);
--> statement-breakpoint
ALTER TABLE `reading_sessions` ADD `book_id` text REFERENCES books(id) ON DELETE set null;
--> statement-breakpoint
ALTER TABLE `reading_sessions` ADD `seconds_by_day` text;
--> statement-breakpoint
CREATE INDEX `reading_sessions_by_book` ON `reading_sessions` (`book_id`,`started_at`);
--> statement-breakpoint
ALTER TABLE `brew_logs` ADD `bean_id` text REFERENCES beans(id) ON DELETE set null;
--> statement-breakpoint
ALTER TABLE `brew_logs` ADD `duration_sec` integer;
--> statement-breakpoint
ALTER TABLE `brew_logs` ADD `grind_setting` text;
--> statement-breakpoint
ALTER TABLE `brew_logs` ADD `temp_c` real;
--> statement-breakpoint
ALTER TABLE `brew_logs` ADD `recipe_id` text;
--> statement-breakpoint
ALTER TABLE `brew_logs` ADD `recipe_name` text;
--> statement-breakpoint
CREATE INDEX `brew_logs_by_bean` ON `brew_logs` (`bean_id`,`method_id`,`brewed_at`,`coffee_g`);
--> statement-breakpoint
CREATE INDEX `brew_logs_by_rating` ON `brew_logs` (`bean_id`,`method_id`,`rating`,`brewed_at`);
--> statement-breakpoint
ALTER TABLE `sets` ADD `sort_index` integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE `sets` ADD `resume_card_id` text;
--> statement-breakpoint
ALTER TABLE `sets` ADD `resume_mode` text DEFAULT 'study' NOT NULL;
--> statement-breakpoint
ALTER TABLE `sets` ADD `exam_plan_start_date` text;
--> statement-breakpoint
ALTER TABLE `sets` ADD `should_hide_answer` integer DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE `sets` ADD `should_swap_sides` integer DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE `sets` ADD `is_flip_mode` integer DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE `sets` ADD `is_first_letter_mode` integer DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE `sets` ADD `should_shuffle` integer DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE `sets` ADD `has_reverse_cards` integer DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE `sets` ADD `front_language` text;
--> statement-breakpoint
ALTER TABLE `sets` ADD `back_language` text;
--> statement-breakpoint
CREATE INDEX `sets_by_exam_date` ON `sets` (`exam_date`);
--> statement-breakpoint
ALTER TABLE `trash_entries` ADD `expiry_observed_date` text;
--> statement-breakpoint
ALTER TABLE `trash_entries` ADD `is_restoring` integer DEFAULT false NOT NULL;
--> statement-breakpoint
-- Converts version 1 data.
INSERT INTO `trashed_folders` (`entry_id`, `id`, `name`, `sort_index`, `created_at`)
SELECT `trash_entries`.`id`, value ->> 'id', value ->> 'name', value ->> 'sortIndex', value ->> 'createdAt'
FROM `trash_entries`, json_each(`contents`, '$.folders');
--> statement-breakpoint
INSERT INTO `trashed_cards` (`entry_id`, `id`, `set_id`, `position`, `stage`, `studied_at`, `search_text`, `front`, `back`, `created_at`, `updated_at`)
SELECT `trash_entries`.`id`, value ->> 'id', value ->> 'setId', value ->> 'position', value ->> 'stage', value ->> 'studiedAt', '', value ->> 'front', value ->> 'back', value ->> 'createdAt', value ->> 'updatedAt'
FROM `trash_entries`, json_each(`contents`, '$.cards');
--> statement-breakpoint
INSERT INTO `trashed_srs_states` (`entry_id`, `card_id`, `set_id`, `ease`, `interval_days`, `reps`, `lapses`, `due_at`, `last_grade`, `state`)
SELECT `trash_entries`.`id`, value ->> 'cardId', (SELECT `set_id` FROM `trashed_cards` WHERE `trashed_cards`.`id` = value ->> 'cardId'), value ->> 'ease', value ->> 'intervalDays', value ->> 'reps', value ->> 'lapses', value ->> 'dueAt', value ->> 'lastGrade', value ->> 'state'
FROM `trash_entries`, json_each(`contents`, '$.srsStates');
--> statement-breakpoint
INSERT INTO `trashed_sets` (`entry_id`, `id`, `folder_id`, `name`, `default_format`, `flock_size`, `resume_card_id`, `last_studied_at`, `exam_date`, `created_at`, `updated_at`)
SELECT `trash_entries`.`id`, value ->> 'id', value ->> 'folderId', value ->> 'name', value ->> 'defaultFormat', value ->> 'flockSize', `numbered`.`id`, value ->> 'lastStudiedAt', value ->> 'examDate', value ->> 'createdAt', value ->> 'updatedAt'
FROM `trash_entries`, json_each(`contents`, '$.sets')
LEFT JOIN (SELECT `entry_id`, `set_id`, `id`, row_number() OVER (PARTITION BY `entry_id`, `set_id` ORDER BY `position`) - 1 AS `card_index` FROM `trashed_cards`) AS `numbered`
ON `numbered`.`entry_id` = `trash_entries`.`id` AND `numbered`.`set_id` = value ->> 'id' AND `numbered`.`card_index` = value ->> 'resumeCardIndex';
--> statement-breakpoint
UPDATE `sets` SET `resume_card_id` = `numbered`.`id`
FROM (SELECT `set_id`, `id`, row_number() OVER (PARTITION BY `set_id` ORDER BY `position`) - 1 AS `card_index` FROM `cards`) AS `numbered`
WHERE `numbered`.`set_id` = `sets`.`id` AND `numbered`.`card_index` = `sets`.`resume_card_index`;
--> statement-breakpoint
UPDATE `sets` SET `should_hide_answer` = `json` ->> 'shouldHideAnswer' IS 1, `should_swap_sides` = `json` ->> 'shouldSwapSides' IS 1, `is_flip_mode` = `json` ->> 'isFlipMode' IS 1, `is_first_letter_mode` = `json` ->> 'isFirstLetterMode' IS 1, `should_shuffle` = `json` ->> 'shouldShuffle' IS 1
FROM `setting_entries` WHERE `key` = 'studyOptions' AND json_valid(`json`);
--> statement-breakpoint
UPDATE `cards` SET `mastery_level` = iif(`id` IN (SELECT `card_id` FROM `srs_states` WHERE `last_grade` != 'again'), 'known', 'learning') WHERE `stage` != 'unstudied';
--> statement-breakpoint
UPDATE `cards` SET `miss_bitmask` = 1, `is_weak` = true WHERE `id` IN (SELECT `card_id` FROM `srs_states` WHERE `last_grade` = 'again');
--> statement-breakpoint
UPDATE `cards` SET `sequence_number` = CAST(substr(`front`, length(rtrim(`front`, '0123456789')) + 1) AS integer)
WHERE length(`front`) - length(rtrim(`front`, '0123456789')) BETWEEN 1 AND 9
AND (lower(rtrim(`front`, '0123456789')) IN ('item ', 'verse ', 'part ') OR rtrim(`front`, '0123456789') GLOB '*[0-9]:');
--> statement-breakpoint
UPDATE `trashed_sets` SET `should_hide_answer` = `json` ->> 'shouldHideAnswer' IS 1, `should_swap_sides` = `json` ->> 'shouldSwapSides' IS 1, `is_flip_mode` = `json` ->> 'isFlipMode' IS 1, `is_first_letter_mode` = `json` ->> 'isFirstLetterMode' IS 1, `should_shuffle` = `json` ->> 'shouldShuffle' IS 1
FROM `setting_entries` WHERE `key` = 'studyOptions' AND json_valid(`json`);
--> statement-breakpoint
UPDATE `trashed_cards` SET `mastery_level` = iif(`id` IN (SELECT `card_id` FROM `trashed_srs_states` WHERE `last_grade` != 'again'), 'known', 'learning') WHERE `stage` != 'unstudied';
--> statement-breakpoint
UPDATE `trashed_cards` SET `miss_bitmask` = 1, `is_weak` = true WHERE `id` IN (SELECT `card_id` FROM `trashed_srs_states` WHERE `last_grade` = 'again');
--> statement-breakpoint
UPDATE `trashed_cards` SET `sequence_number` = CAST(substr(`front`, length(rtrim(`front`, '0123456789')) + 1) AS integer)
WHERE length(`front`) - length(rtrim(`front`, '0123456789')) BETWEEN 1 AND 9
AND (lower(rtrim(`front`, '0123456789')) IN ('item ', 'verse ', 'part ') OR rtrim(`front`, '0123456789') GLOB '*[0-9]:');
--> statement-breakpoint
DELETE FROM `setting_entries` WHERE `key` = 'studyOptions';
--> statement-breakpoint
-- Drops the converted columns.
ALTER TABLE `sets` DROP COLUMN `resume_card_index`;
--> statement-breakpoint
ALTER TABLE `trash_entries` DROP COLUMN `contents`;
