CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text,
	`plan` text NOT NULL,
	`plan_expires_at` integer,
	`pro_until` integer,
	`invite_code` text,
	`invite_url` text,
	`credited_referral_count` integer NOT NULL,
	`can_claim_referral` integer NOT NULL,
	`created_at` integer NOT NULL,
	CONSTRAINT "plan_is_valid" CHECK("accounts"."plan" in ('free', 'pro', 'max'))
);
--> statement-breakpoint
CREATE TABLE `purchases` (
	`id` integer PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`expires_at` integer,
	`receipt` text NOT NULL,
	`status` text NOT NULL,
	CONSTRAINT "id_is_valid" CHECK("purchases"."id" between 1 and 1),
	CONSTRAINT "product_id_is_valid" CHECK("purchases"."product_id" in ('pro_monthly', 'pro_yearly', 'max_lifetime')),
	CONSTRAINT "status_is_valid" CHECK("purchases"."status" in ('pending', 'recorded', 'rejected', 'revoked'))
);
--> statement-breakpoint
CREATE TABLE `restore_undo_copies` (
	`id` integer PRIMARY KEY NOT NULL,
	`restored_at` integer NOT NULL,
	`json` text NOT NULL,
	CONSTRAINT "id_is_valid" CHECK("restore_undo_copies"."id" between 1 and 1)
);
--> statement-breakpoint
CREATE TABLE `presence_states` (
	`workplace_id` text PRIMARY KEY NOT NULL,
	`is_inside` integer NOT NULL,
	`exited_at` integer,
	`was_shift_open_at_exit` integer NOT NULL,
	`discarded_visit_start_at` integer,
	`last_shift_id` text,
	`last_shift_changed_at` integer,
	FOREIGN KEY (`workplace_id`) REFERENCES `workplaces`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `invoices` (
	`id` text PRIMARY KEY NOT NULL,
	`workplace_id` text NOT NULL,
	`number` text NOT NULL,
	`issued_on` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`tax_rate_pct` real NOT NULL,
	FOREIGN KEY (`workplace_id`) REFERENCES `workplaces`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "number_is_valid" CHECK(length("invoices"."number") between 0 and 60),
	CONSTRAINT "issued_on_is_valid" CHECK("invoices"."issued_on" is date("invoices"."issued_on", '+0 days')),
	CONSTRAINT "amount_cents_is_valid" CHECK(typeof("invoices"."amount_cents") in ('integer', 'null') and "invoices"."amount_cents" between 0 and 1000000000),
	CONSTRAINT "tax_rate_pct_is_valid" CHECK("invoices"."tax_rate_pct" between 0 and 100)
);
--> statement-breakpoint
CREATE INDEX `invoices_by_issued_on` ON `invoices` (`issued_on`);--> statement-breakpoint
CREATE TABLE `pay_items` (
	`id` text PRIMARY KEY NOT NULL,
	`workplace_id` text NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`valid_from_month` text NOT NULL,
	`valid_to_month` text,
	`affects_social_security_base` integer NOT NULL,
	`affects_public_scheme_base` integer NOT NULL,
	`affects_income_tax_base` integer NOT NULL,
	`taxation` text NOT NULL,
	FOREIGN KEY (`workplace_id`) REFERENCES `workplaces`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "name_is_valid" CHECK(length("pay_items"."name") between 1 and 60),
	CONSTRAINT "kind_is_valid" CHECK("pay_items"."kind" in ('earning', 'deduction')),
	CONSTRAINT "amount_cents_is_valid" CHECK(typeof("pay_items"."amount_cents") in ('integer', 'null') and "pay_items"."amount_cents" between 0 and 1000000000),
	CONSTRAINT "valid_from_month_is_valid" CHECK("pay_items"."valid_from_month" is strftime('%Y-%m', "pay_items"."valid_from_month" || '-01')),
	CONSTRAINT "valid_to_month_is_valid" CHECK("pay_items"."valid_to_month" is strftime('%Y-%m', "pay_items"."valid_to_month" || '-01')),
	CONSTRAINT "taxation_is_valid" CHECK("pay_items"."taxation" in ('monthly', 'thirteenthSalary', 'holidayPay')),
	CONSTRAINT "months_are_ordered" CHECK("pay_items"."valid_to_month" >= "pay_items"."valid_from_month")
);
--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`workplace_id` text NOT NULL,
	`shift_id` text,
	`predates_link` integer DEFAULT false NOT NULL,
	`month` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`withheld_cents` integer NOT NULL,
	`written_off_cents` integer NOT NULL,
	`received_on` text NOT NULL,
	FOREIGN KEY (`workplace_id`) REFERENCES `workplaces`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "month_is_valid" CHECK("payments"."month" is strftime('%Y-%m', "payments"."month" || '-01')),
	CONSTRAINT "amount_cents_is_valid" CHECK(typeof("payments"."amount_cents") in ('integer', 'null') and "payments"."amount_cents" between 0 and 1000000000),
	CONSTRAINT "withheld_cents_is_valid" CHECK(typeof("payments"."withheld_cents") in ('integer', 'null') and "payments"."withheld_cents" between 0 and 1000000000),
	CONSTRAINT "written_off_cents_is_valid" CHECK(typeof("payments"."written_off_cents") in ('integer', 'null') and "payments"."written_off_cents" between 0 and 1000000000),
	CONSTRAINT "received_on_is_valid" CHECK("payments"."received_on" is date("payments"."received_on", '+0 days'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `payments_shift_id_unique` ON `payments` (`shift_id`);--> statement-breakpoint
CREATE INDEX `payments_by_month` ON `payments` (`month`,`workplace_id`);--> statement-breakpoint
CREATE INDEX `payments_by_received_on` ON `payments` (`received_on`);--> statement-breakpoint
CREATE TABLE `tax_slips` (
	`id` text PRIMARY KEY NOT NULL,
	`reference_month` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`paid_on` text,
	`description` text NOT NULL,
	CONSTRAINT "reference_month_is_valid" CHECK("tax_slips"."reference_month" is strftime('%Y-%m', "tax_slips"."reference_month" || '-01')),
	CONSTRAINT "amount_cents_is_valid" CHECK(typeof("tax_slips"."amount_cents") in ('integer', 'null') and "tax_slips"."amount_cents" between 0 and 1000000000),
	CONSTRAINT "paid_on_is_valid" CHECK("tax_slips"."paid_on" is date("tax_slips"."paid_on", '+0 days')),
	CONSTRAINT "description_is_valid" CHECK(length("tax_slips"."description") between 0 and 60)
);
--> statement-breakpoint
CREATE INDEX `tax_slips_by_reference_month` ON `tax_slips` (`reference_month`);--> statement-breakpoint
CREATE TABLE `tax_tables` (
	`valid_from` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL,
	`fetched_on` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`crm` text NOT NULL,
	`dependents` integer NOT NULL,
	`last_export_at` integer,
	CONSTRAINT "id_is_valid" CHECK("profile"."id" between 1 and 1),
	CONSTRAINT "name_is_valid" CHECK(length("profile"."name") between 0 and 60),
	CONSTRAINT "crm_is_valid" CHECK(length("profile"."crm") between 0 and 60),
	CONSTRAINT "dependents_is_valid" CHECK("profile"."dependents" between 0 and 20)
);
--> statement-breakpoint
CREATE TABLE `procedures` (
	`id` text PRIMARY KEY NOT NULL,
	`shift_id` text NOT NULL,
	`date` text NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`quantity` integer NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "date_is_valid" CHECK("procedures"."date" is date("procedures"."date", '+0 days')),
	CONSTRAINT "name_is_valid" CHECK(length("procedures"."name") between 1 and 120),
	CONSTRAINT "category_is_valid" CHECK(length("procedures"."category") between 0 and 60),
	CONSTRAINT "quantity_is_valid" CHECK("procedures"."quantity" between 1 and 999),
	CONSTRAINT "notes_is_valid" CHECK(length("procedures"."notes") between 0 and 2000)
);
--> statement-breakpoint
CREATE INDEX `procedures_by_shift` ON `procedures` (`shift_id`);--> statement-breakpoint
CREATE INDEX `procedures_by_date` ON `procedures` (`date`);--> statement-breakpoint
CREATE TABLE `recurrences` (
	`id` text PRIMARY KEY NOT NULL,
	`rule` text NOT NULL,
	`until_date` text NOT NULL,
	CONSTRAINT "until_date_is_valid" CHECK("recurrences"."until_date" is date("recurrences"."until_date", '+0 days'))
);
--> statement-breakpoint
CREATE TABLE `shifts` (
	`id` text PRIMARY KEY NOT NULL,
	`workplace_id` text NOT NULL,
	`series_id` text,
	`detached_from_series` integer NOT NULL,
	`source` text NOT NULL,
	`status` text NOT NULL,
	`kind` text NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer,
	`planned_start_at` integer,
	`planned_end_at` integer,
	`start_typed` integer NOT NULL,
	`end_typed` integer NOT NULL,
	`edited_by_user` integer NOT NULL,
	`notes` text NOT NULL,
	`amount_override_cents` integer,
	`transferred_to` text,
	`review_reason` text,
	`needs_confirmation` integer NOT NULL,
	`reviewed_at` integer,
	`start_date` text NOT NULL,
	`counted_minutes` integer NOT NULL,
	`amount_cents` integer NOT NULL,
	FOREIGN KEY (`workplace_id`) REFERENCES `workplaces`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`series_id`) REFERENCES `recurrences`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "source_is_valid" CHECK("shifts"."source" in ('geofence', 'manual', 'planned')),
	CONSTRAINT "status_is_valid" CHECK("shifts"."status" in ('planned', 'open', 'closed')),
	CONSTRAINT "kind_is_valid" CHECK("shifts"."kind" in ('workload', 'extra')),
	CONSTRAINT "review_reason_is_valid" CHECK("shifts"."review_reason" in ('shortDuration', 'followsPreviousShift', 'overlap', 'lateExit', 'missingArrival', 'missingExit', 'detectionStopped')),
	CONSTRAINT "notes_is_valid" CHECK(length("shifts"."notes") between 0 and 2000),
	CONSTRAINT "transferred_to_is_valid" CHECK(length("shifts"."transferred_to") between 1 and 60),
	CONSTRAINT "amount_override_cents_is_valid" CHECK(typeof("shifts"."amount_override_cents") in ('integer', 'null') and "shifts"."amount_override_cents" between 0 and 1000000000),
	CONSTRAINT "start_date_is_valid" CHECK("shifts"."start_date" is date("shifts"."start_date", '+0 days')),
	CONSTRAINT "only_open_shift_lacks_end" CHECK(("shifts"."status" = 'open') = ("shifts"."end_at" is null)),
	CONSTRAINT "end_is_after_start" CHECK("shifts"."end_at" > "shifts"."start_at"),
	CONSTRAINT "planned_end_is_after_start" CHECK("shifts"."planned_end_at" > "shifts"."planned_start_at"),
	CONSTRAINT "planned_times_are_paired" CHECK(("shifts"."planned_start_at" is null) = ("shifts"."planned_end_at" is null)),
	CONSTRAINT "planned_shift_has_planned_times" CHECK("shifts"."status" <> 'planned' or ("shifts"."planned_start_at" is "shifts"."start_at" and "shifts"."planned_end_at" is "shifts"."end_at"))
);
--> statement-breakpoint
CREATE INDEX `shifts_by_start_date` ON `shifts` (`start_date`);--> statement-breakpoint
CREATE INDEX `shifts_by_end` ON `shifts` (`end_at`);--> statement-breakpoint
CREATE INDEX `shifts_by_workplace` ON `shifts` (`workplace_id`,`start_at`);--> statement-breakpoint
CREATE INDEX `shifts_by_status` ON `shifts` (`status`,`start_at`);--> statement-breakpoint
CREATE INDEX `shifts_by_series` ON `shifts` (`series_id`);--> statement-breakpoint
CREATE INDEX `shifts_by_review_reason` ON `shifts` (`review_reason`);--> statement-breakpoint
CREATE UNIQUE INDEX `one_open_shift_per_workplace` ON `shifts` (`workplace_id`) WHERE status = 'open';--> statement-breakpoint
CREATE TABLE `pay_terms` (
	`id` text PRIMARY KEY NOT NULL,
	`workplace_id` text NOT NULL,
	`valid_from_month` text NOT NULL,
	`valid_to_month` text,
	`pay_type` text NOT NULL,
	`rate_cents` integer NOT NULL,
	`night_rate_cents` integer,
	`weekend_rate_cents` integer,
	`weekend_night_rate_cents` integer,
	`friday_night_is_weekend` integer NOT NULL,
	`fixed_window_h` integer,
	`contract_hours_month` integer,
	`pay_day` integer NOT NULL,
	`payment_delay_months` integer NOT NULL,
	`employment` text NOT NULL,
	`contribution_scheme` text,
	FOREIGN KEY (`workplace_id`) REFERENCES `workplaces`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "valid_from_month_is_valid" CHECK("pay_terms"."valid_from_month" is strftime('%Y-%m', "pay_terms"."valid_from_month" || '-01')),
	CONSTRAINT "valid_to_month_is_valid" CHECK("pay_terms"."valid_to_month" is strftime('%Y-%m', "pay_terms"."valid_to_month" || '-01')),
	CONSTRAINT "pay_type_is_valid" CHECK("pay_terms"."pay_type" in ('perShift', 'hourly', 'monthly')),
	CONSTRAINT "rate_cents_is_valid" CHECK(typeof("pay_terms"."rate_cents") in ('integer', 'null') and "pay_terms"."rate_cents" between 0 and 1000000000),
	CONSTRAINT "night_rate_cents_is_valid" CHECK(typeof("pay_terms"."night_rate_cents") in ('integer', 'null') and "pay_terms"."night_rate_cents" between 0 and 1000000000),
	CONSTRAINT "weekend_rate_cents_is_valid" CHECK(typeof("pay_terms"."weekend_rate_cents") in ('integer', 'null') and "pay_terms"."weekend_rate_cents" between 0 and 1000000000),
	CONSTRAINT "weekend_night_rate_cents_is_valid" CHECK(typeof("pay_terms"."weekend_night_rate_cents") in ('integer', 'null') and "pay_terms"."weekend_night_rate_cents" between 0 and 1000000000),
	CONSTRAINT "contract_hours_month_is_valid" CHECK("pay_terms"."contract_hours_month" between 1 and 744),
	CONSTRAINT "pay_day_is_valid" CHECK("pay_terms"."pay_day" between 1 and 31),
	CONSTRAINT "payment_delay_months_is_valid" CHECK("pay_terms"."payment_delay_months" between 0 and 6),
	CONSTRAINT "employment_is_valid" CHECK("pay_terms"."employment" in ('selfEmployed', 'employee', 'public')),
	CONSTRAINT "fixed_window_is_valid" CHECK("pay_terms"."fixed_window_h" in (6, 12)),
	CONSTRAINT "months_are_ordered" CHECK("pay_terms"."valid_to_month" >= "pay_terms"."valid_from_month"),
	CONSTRAINT "scheme_matches_employment" CHECK(("pay_terms"."employment" = 'selfEmployed') = ("pay_terms"."contribution_scheme" is null))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pay_terms_by_workplace` ON `pay_terms` (`workplace_id`,`valid_from_month`);--> statement-breakpoint
CREATE TABLE `workplaces` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`code` text NOT NULL,
	`color` text NOT NULL,
	`cnpj` text,
	`lat` real,
	`lng` real,
	`radius_m` integer NOT NULL,
	`time_zone` text NOT NULL,
	`detection_enabled` integer NOT NULL,
	`archived` integer NOT NULL,
	`archived_by_downgrade` integer NOT NULL,
	`created_at` integer NOT NULL,
	CONSTRAINT "name_is_valid" CHECK(length("workplaces"."name") between 1 and 60),
	CONSTRAINT "code_is_valid" CHECK(length("workplaces"."code") between 2 and 3),
	CONSTRAINT "color_is_valid" CHECK("workplaces"."color" in ('blue', 'teal', 'purple', 'green', 'pink', 'indigo', 'cyan', 'slate')),
	CONSTRAINT "lat_is_valid" CHECK("workplaces"."lat" between -90 and 90),
	CONSTRAINT "lng_is_valid" CHECK("workplaces"."lng" between -180 and 180),
	CONSTRAINT "radius_m_is_valid" CHECK("workplaces"."radius_m" between 100 and 1000),
	CONSTRAINT "pin_is_complete" CHECK(("workplaces"."lat" is null) = ("workplaces"."lng" is null)),
	CONSTRAINT "detection_has_pin" CHECK(not "workplaces"."detection_enabled" or "workplaces"."lat" is not null)
);
