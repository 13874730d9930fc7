CREATE TABLE `holidayCache` (
	`date` text NOT NULL,
	`name` text NOT NULL,
	`source` text NOT NULL,
	PRIMARY KEY(`date`, `name`)
);
--> statement-breakpoint
CREATE TABLE `remembranceDays` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`personId` text NOT NULL,
	`year` integer NOT NULL,
	`tamilMonth` integer NOT NULL,
	`tithi` integer NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `remembranceDays_seq` ON `remembranceDays` (`seq`);--> statement-breakpoint
CREATE INDEX `remembranceDays_deleted` ON `remembranceDays` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `remembranceDays_person` ON `remembranceDays` (`personId`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `remembranceDays_date` ON `remembranceDays` (`date`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `tamilDays` (
	`personId` text NOT NULL,
	`kind` text NOT NULL,
	`month` integer NOT NULL,
	`number` integer NOT NULL,
	PRIMARY KEY(`personId`, `kind`)
);
--> statement-breakpoint
CREATE INDEX `tamilDays_month` ON `tamilDays` (`month`);--> statement-breakpoint
CREATE TABLE `crops` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`fieldId` text NOT NULL,
	`crop` text DEFAULT '' NOT NULL,
	`sownOn` text NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `crops_seq` ON `crops` (`seq`);--> statement-breakpoint
CREATE INDEX `crops_deleted` ON `crops` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `crops_field` ON `crops` (`fieldId`,`sownOn`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `crops_sown` ON `crops` (`sownOn`,`createdAt`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `crops_status` ON `crops` (`status`,`sownOn`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `fields` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`name` text DEFAULT '' NOT NULL,
	`areaAcres` text NOT NULL,
	`location` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `fields_seq` ON `fields` (`seq`);--> statement-breakpoint
CREATE INDEX `fields_deleted` ON `fields` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE TABLE `harvests` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`cropId` text NOT NULL,
	`date` text NOT NULL,
	`quantity` text NOT NULL,
	`unit` text DEFAULT '' NOT NULL,
	`saleAmount` text,
	`currency` text NOT NULL,
	`soldOn` text,
	`buyerId` text
);
--> statement-breakpoint
CREATE INDEX `harvests_seq` ON `harvests` (`seq`);--> statement-breakpoint
CREATE INDEX `harvests_deleted` ON `harvests` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `harvests_crop` ON `harvests` (`cropId`,`date`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `harvests_date` ON `harvests` (`date`,`createdAt`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `harvests_buyer` ON `harvests` (`buyerId`,`soldOn`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `livestock` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`tag` text DEFAULT '' NOT NULL,
	`species` text NOT NULL,
	`bornOn` text,
	`status` text NOT NULL,
	`inMilk` integer DEFAULT false NOT NULL,
	`saleAmount` text,
	`currency` text NOT NULL,
	`soldOn` text,
	`buyerId` text
);
--> statement-breakpoint
CREATE INDEX `livestock_seq` ON `livestock` (`seq`);--> statement-breakpoint
CREATE INDEX `livestock_deleted` ON `livestock` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `livestock_status` ON `livestock` (`status`,`createdAt`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `livestock_buyer` ON `livestock` (`buyerId`,`soldOn`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `milkBills` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`buyerId` text,
	`fromDate` text NOT NULL,
	`toDate` text NOT NULL,
	`litres` text NOT NULL,
	`rate` text NOT NULL,
	`deductions` text NOT NULL,
	`currency` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `milkBills_seq` ON `milkBills` (`seq`);--> statement-breakpoint
CREATE INDEX `milkBills_deleted` ON `milkBills` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `milkBills_period` ON `milkBills` (`toDate`,`createdAt`,`id`,`fromDate`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `milkBills_buyer` ON `milkBills` (`buyerId`,`toDate`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `milkLogs` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`livestockId` text NOT NULL,
	`date` text NOT NULL,
	`session` text NOT NULL,
	`litres` text NOT NULL,
	`millilitres` integer GENERATED ALWAYS AS (cast("litres" as integer) * 1000 + cast(substr(substr("litres", instr("litres" || '.', '.') + 1) || '000', 1, 3) as integer)) STORED
);
--> statement-breakpoint
CREATE INDEX `milkLogs_seq` ON `milkLogs` (`seq`);--> statement-breakpoint
CREATE INDEX `milkLogs_deleted` ON `milkLogs` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `milkLogs_date` ON `milkLogs` (`date`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `rowVersions` (
	`seq` integer PRIMARY KEY NOT NULL,
	`tableName` text NOT NULL,
	`rowId` text NOT NULL,
	`content` text NOT NULL,
	`reason` text NOT NULL,
	`replacedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `rowVersions_row` ON `rowVersions` (`rowId`);--> statement-breakpoint
CREATE INDEX `rowVersions_age` ON `rowVersions` (`reason`,`replacedAt`);--> statement-breakpoint
CREATE TABLE `writeCounter` (
	`seq` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `closures` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`loanId` text,
	`pledgeId` text,
	`date` text NOT NULL,
	`reason` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `closures_seq` ON `closures` (`seq`);--> statement-breakpoint
CREATE INDEX `closures_deleted` ON `closures` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `closures_loan` ON `closures` (`loanId`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `closures_pledge` ON `closures` (`pledgeId`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `debtSpans` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text NOT NULL,
	`hasStrays` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `debtSpans_end` ON `debtSpans` (`kind`,`endDate`,`startDate`,`id`);--> statement-breakpoint
CREATE INDEX `debtSpans_strays` ON `debtSpans` (`hasStrays`,`kind`);--> statement-breakpoint
CREATE TABLE `loans` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`direction` text NOT NULL,
	`personId` text NOT NULL,
	`principal` text NOT NULL,
	`interestType` text NOT NULL,
	`startDate` text NOT NULL,
	`dueDate` text,
	`currency` text NOT NULL,
	`ratePct` text NOT NULL,
	`rateUnit` text NOT NULL,
	`dayCount` text NOT NULL,
	`note` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `loans_seq` ON `loans` (`seq`);--> statement-breakpoint
CREATE INDEX `loans_deleted` ON `loans` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `loans_person` ON `loans` (`personId`,`startDate`,`createdAt`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `loans_start` ON `loans` (`startDate`,`createdAt`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `pledges` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`item` text DEFAULT '' NOT NULL,
	`weightGrams` text NOT NULL,
	`lender` text DEFAULT '' NOT NULL,
	`receiptNumber` text DEFAULT '' NOT NULL,
	`amount` text NOT NULL,
	`pledgeDate` text NOT NULL,
	`dueDate` text NOT NULL,
	`currency` text NOT NULL,
	`ratePct` text NOT NULL,
	`rateUnit` text NOT NULL,
	`dayCount` text NOT NULL,
	`note` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `pledges_seq` ON `pledges` (`seq`);--> statement-breakpoint
CREATE INDEX `pledges_deleted` ON `pledges` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `pledges_date` ON `pledges` (`pledgeDate`,`createdAt`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `repayments` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`loanId` text,
	`pledgeId` text,
	`date` text NOT NULL,
	`amount` text NOT NULL,
	`part` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `repayments_seq` ON `repayments` (`seq`);--> statement-breakpoint
CREATE INDEX `repayments_deleted` ON `repayments` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `repayments_loan` ON `repayments` (`loanId`,`date`,`createdAt`,`id`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `repayments_pledge` ON `repayments` (`pledgeId`,`date`,`createdAt`,`id`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `repayments_date` ON `repayments` (`date`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `moiEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`eventId` text NOT NULL,
	`personId` text NOT NULL,
	`direction` text NOT NULL,
	`amount` text,
	`currency` text NOT NULL,
	`item` text DEFAULT '' NOT NULL,
	`goldGrams` text,
	`note` text DEFAULT '' NOT NULL,
	`serial` integer,
	`amountMilli` integer GENERATED ALWAYS AS (cast("amount" as integer) * 1000 + cast(substr(substr("amount", instr("amount" || '.', '.') + 1) || '000', 1, 3) as integer)) STORED,
	`goldMilli` integer GENERATED ALWAYS AS (cast("goldGrams" as integer) * 1000 + cast(substr(substr("goldGrams", instr("goldGrams" || '.', '.') + 1) || '000', 1, 3) as integer)) STORED
);
--> statement-breakpoint
CREATE INDEX `moiEntries_seq` ON `moiEntries` (`seq`);--> statement-breakpoint
CREATE INDEX `moiEntries_deleted` ON `moiEntries` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `moiEntries_event` ON `moiEntries` (`eventId`,`createdAt`,`serial`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `moiEntries_totals` ON `moiEntries` (`eventId`,`direction`,`currency`,`amountMilli`,`goldMilli`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `moiEntries_person` ON `moiEntries` (`personId`,`direction`,`eventId`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `moiEvents` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`title` text DEFAULT '' NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`ours` integer DEFAULT false NOT NULL,
	`hostId` text
);
--> statement-breakpoint
CREATE INDEX `moiEvents_seq` ON `moiEvents` (`seq`);--> statement-breakpoint
CREATE INDEX `moiEvents_deleted` ON `moiEvents` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `moiEvents_date` ON `moiEvents` (`date`,`createdAt`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `moiEvents_host` ON `moiEvents` (`hostId`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`name` text DEFAULT '' NOT NULL,
	`nameEn` text DEFAULT '' NOT NULL,
	`kind` text NOT NULL,
	`icon` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `categories_seq` ON `categories` (`seq`);--> statement-breakpoint
CREATE INDEX `categories_deleted` ON `categories` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE TABLE `exchangeRates` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`fromCurrency` text NOT NULL,
	`toCurrency` text NOT NULL,
	`rate` text NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `exchangeRates_seq` ON `exchangeRates` (`seq`);--> statement-breakpoint
CREATE INDEX `exchangeRates_deleted` ON `exchangeRates` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`amount` text NOT NULL,
	`currency` text NOT NULL,
	`categoryId` text NOT NULL,
	`personId` text,
	`cropId` text,
	`note` text DEFAULT '' NOT NULL,
	`sourceTable` text,
	`sourceId` text,
	`amountMilli` integer GENERATED ALWAYS AS (cast("amount" as integer) * 1000 + cast(substr(substr("amount", instr("amount" || '.', '.') + 1) || '000', 1, 3) as integer)) STORED,
	`month` text GENERATED ALWAYS AS (substr("date", 1, 7)) STORED NOT NULL
);
--> statement-breakpoint
CREATE INDEX `transactions_seq` ON `transactions` (`seq`);--> statement-breakpoint
CREATE INDEX `transactions_deleted` ON `transactions` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `transactions_date` ON `transactions` (`date`,`createdAt`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `transactions_totals` ON `transactions` (`month`,`currency`,`kind`,`categoryId`,`amountMilli`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `transactions_category` ON `transactions` (`categoryId`,`date`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `transactions_person` ON `transactions` (`personId`,`date`,`createdAt`,`sourceTable`) WHERE "deletedAt" is null and "personId" is not null;--> statement-breakpoint
CREATE INDEX `transactions_crop` ON `transactions` (`cropId`,`date`) WHERE "deletedAt" is null and "cropId" is not null;--> statement-breakpoint
CREATE TABLE `people` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`name` text DEFAULT '' NOT NULL,
	`initial` text DEFAULT '' NOT NULL,
	`village` text DEFAULT '' NOT NULL,
	`kinName` text DEFAULT '' NOT NULL,
	`relation` text DEFAULT '' NOT NULL,
	`phone` text DEFAULT '' NOT NULL,
	`birthday` text,
	`birthYear` integer,
	`notes` text DEFAULT '' NOT NULL,
	`birthStar` integer,
	`birthRasi` integer,
	`birthTamilMonth` integer,
	`remembranceTithi` integer,
	`remembranceTamilMonth` integer
);
--> statement-breakpoint
CREATE INDEX `people_seq` ON `people` (`seq`);--> statement-breakpoint
CREATE INDEX `people_deleted` ON `people` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `people_name` ON `people` (`name`,`id`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `people_birthday` ON `people` (`birthday`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `personKeys` (
	`key` text NOT NULL,
	`rootId` text NOT NULL,
	`field` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `personKeys_key` ON `personKeys` (`field`,`key`,`rootId`);--> statement-breakpoint
CREATE INDEX `personKeys_root` ON `personKeys` (`rootId`);--> statement-breakpoint
CREATE TABLE `personLinks` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`personId` text NOT NULL,
	`otherId` text NOT NULL,
	`kind` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `personLinks_seq` ON `personLinks` (`seq`);--> statement-breakpoint
CREATE INDEX `personLinks_deleted` ON `personLinks` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `personLinks_person` ON `personLinks` (`personId`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `personLinks_other` ON `personLinks` (`otherId`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `personRoots` (
	`id` text PRIMARY KEY NOT NULL,
	`rootId` text NOT NULL,
	`listed` integer NOT NULL,
	`sortName` text NOT NULL,
	`village` text NOT NULL,
	`villageSound` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `personRoots_name` ON `personRoots` (`listed`,`sortName`,`id`);--> statement-breakpoint
CREATE INDEX `personRoots_listed` ON `personRoots` (`id`,`sortName`) WHERE "listed" = 1;--> statement-breakpoint
CREATE INDEX `personRoots_root` ON `personRoots` (`rootId`,`id`);--> statement-breakpoint
CREATE INDEX `personRoots_merged` ON `personRoots` (`id`) WHERE "id" <> "rootId";--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`title` text DEFAULT '' NOT NULL,
	`body` text DEFAULT '' NOT NULL,
	`pinned` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notes_seq` ON `notes` (`seq`);--> statement-breakpoint
CREATE INDEX `notes_deleted` ON `notes` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `notes_order` ON `notes` (`pinned`,`updatedAt`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`title` text DEFAULT '' NOT NULL,
	`date` text NOT NULL,
	`time` text NOT NULL,
	`repeat` text NOT NULL,
	`doneThrough` text,
	`linkType` text,
	`linkId` text
);
--> statement-breakpoint
CREATE INDEX `reminders_seq` ON `reminders` (`seq`);--> statement-breakpoint
CREATE INDEX `reminders_deleted` ON `reminders` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `reminders_waiting` ON `reminders` (`repeat`,`doneThrough`,`date`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`title` text DEFAULT '' NOT NULL,
	`due` text,
	`done` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tasks_seq` ON `tasks` (`seq`);--> statement-breakpoint
CREATE INDEX `tasks_deleted` ON `tasks` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `tasks_due` ON `tasks` (`done`,`due`,`createdAt`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `tasks_finished` ON `tasks` (`done`,`updatedAt`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `assets` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`name` text DEFAULT '' NOT NULL,
	`type` text NOT NULL,
	`value` text NOT NULL,
	`currency` text NOT NULL,
	`asOf` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `assets_seq` ON `assets` (`seq`);--> statement-breakpoint
CREATE INDEX `assets_deleted` ON `assets` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `assets_name` ON `assets` (`name`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `chitInstalments` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`chitId` text NOT NULL,
	`number` integer NOT NULL,
	`paid` integer DEFAULT false NOT NULL,
	`amount` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `chitInstalments_seq` ON `chitInstalments` (`seq`);--> statement-breakpoint
CREATE INDEX `chitInstalments_deleted` ON `chitInstalments` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `chitInstalments_chit` ON `chitInstalments` (`chitId`,`number`,`paid`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `chits` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`name` text DEFAULT '' NOT NULL,
	`organiser` text DEFAULT '' NOT NULL,
	`monthlyAmount` text NOT NULL,
	`currency` text NOT NULL,
	`members` integer NOT NULL,
	`months` integer NOT NULL,
	`startMonth` text NOT NULL,
	`dueDay` integer,
	`takenMonth` text,
	`payout` text
);
--> statement-breakpoint
CREATE INDEX `chits_seq` ON `chits` (`seq`);--> statement-breakpoint
CREATE INDEX `chits_deleted` ON `chits` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `chits_start` ON `chits` (`startMonth`,`createdAt`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `policies` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`policyName` text DEFAULT '' NOT NULL,
	`insurer` text DEFAULT '' NOT NULL,
	`premium` text NOT NULL,
	`currency` text NOT NULL,
	`frequency` text NOT NULL,
	`firstDue` text NOT NULL,
	`dueDay` integer,
	`endsOn` text,
	`sumAssured` text
);
--> statement-breakpoint
CREATE INDEX `policies_seq` ON `policies` (`seq`);--> statement-breakpoint
CREATE INDEX `policies_deleted` ON `policies` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `policies_first` ON `policies` (`firstDue`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `premiums` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`policyId` text NOT NULL,
	`dueDate` text NOT NULL,
	`paidOn` text NOT NULL,
	`amount` text NOT NULL,
	`currency` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `premiums_seq` ON `premiums` (`seq`);--> statement-breakpoint
CREATE INDEX `premiums_deleted` ON `premiums` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `premiums_policy` ON `premiums` (`policyId`,`dueDate`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `searchBacklog` (
	`slot` integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE VIRTUAL TABLE `searchIndex` USING fts5(terms, content='', contentless_delete=1, detail=none, tokenize=ascii, prefix='2 3');
--> statement-breakpoint
CREATE TABLE `searchKeys` (
	`slot` integer PRIMARY KEY NOT NULL,
	`key` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `searchLayout` (
	`layout` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `appLock` (
	`pinHash` text NOT NULL,
	`recoveryHash` text NOT NULL,
	`biometric` integer DEFAULT false NOT NULL,
	`failures` integer DEFAULT 0 NOT NULL,
	`waitMs` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`deviceId` text PRIMARY KEY NOT NULL,
	`setUp` integer DEFAULT false NOT NULL,
	`lang` text DEFAULT 'ta' NOT NULL,
	`currency` text DEFAULT 'INR' NOT NULL,
	`appearance` text DEFAULT 'light' NOT NULL,
	`lat` real,
	`lon` real,
	`district` text,
	`tamilDateSystem` text DEFAULT 'vakyam' NOT NULL,
	`holidayFeed` integer DEFAULT true NOT NULL,
	`automaticNotices` integer DEFAULT true NOT NULL,
	`updatePrompt` integer DEFAULT true NOT NULL,
	`lastBackupAt` text,
	`lastBackupSeq` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `confirmedDoubts` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text
);
--> statement-breakpoint
CREATE INDEX `confirmedDoubts_seq` ON `confirmedDoubts` (`seq`);--> statement-breakpoint
CREATE INDEX `confirmedDoubts_deleted` ON `confirmedDoubts` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE TABLE `safetyCopies` (
	`id` integer PRIMARY KEY NOT NULL,
	`passphrase` text NOT NULL,
	`madeAt` text NOT NULL,
	`records` integer NOT NULL,
	`lastBackupAt` text
);
--> statement-breakpoint
CREATE TABLE `syncBatches` (
	`id` integer PRIMARY KEY NOT NULL,
	`token` text NOT NULL,
	`tableName` text NOT NULL,
	`rows` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `syncPeers` (
	`deviceId` text PRIMARY KEY NOT NULL,
	`name` text DEFAULT '' NOT NULL,
	`lastSyncAt` text NOT NULL,
	`token` text NOT NULL,
	`agreedSeq` integer NOT NULL,
	`sent` integer NOT NULL,
	`received` integer NOT NULL,
	`conflicts` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `advances` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`workerId` text NOT NULL,
	`date` text NOT NULL,
	`amount` text NOT NULL,
	`currency` text NOT NULL,
	`amountMilli` integer GENERATED ALWAYS AS (cast("amount" as integer) * 1000 + cast(substr(substr("amount", instr("amount" || '.', '.') + 1) || '000', 1, 3) as integer)) STORED
);
--> statement-breakpoint
CREATE INDEX `advances_seq` ON `advances` (`seq`);--> statement-breakpoint
CREATE INDEX `advances_deleted` ON `advances` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `advances_worker` ON `advances` (`workerId`,`date`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `advances_totals` ON `advances` (`workerId`,`currency`,`amountMilli`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `openDays` (
	`workDayId` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `openDays_state` ON `openDays` (`state`,`workDayId`);--> statement-breakpoint
CREATE TABLE `settledDays` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`settlementId` text NOT NULL,
	`workDayId` text NOT NULL,
	`wage` text NOT NULL,
	`units` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `settledDays_seq` ON `settledDays` (`seq`);--> statement-breakpoint
CREATE INDEX `settledDays_deleted` ON `settledDays` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `settledDays_settlement` ON `settledDays` (`settlementId`);--> statement-breakpoint
CREATE INDEX `settledDays_day` ON `settledDays` (`workDayId`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE TABLE `settlements` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`workerId` text NOT NULL,
	`date` text NOT NULL,
	`gross` text NOT NULL,
	`advanceRecovered` text NOT NULL,
	`cash` text NOT NULL,
	`currency` text NOT NULL,
	`recoveredMilli` integer GENERATED ALWAYS AS (cast("advanceRecovered" as integer) * 1000 + cast(substr(substr("advanceRecovered", instr("advanceRecovered" || '.', '.') + 1) || '000', 1, 3) as integer)) STORED
);
--> statement-breakpoint
CREATE INDEX `settlements_seq` ON `settlements` (`seq`);--> statement-breakpoint
CREATE INDEX `settlements_deleted` ON `settlements` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `settlements_worker` ON `settlements` (`workerId`,`date`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `settlements_recovered` ON `settlements` (`workerId`,`currency`,`recoveredMilli`) WHERE "deletedAt" is null and "recoveredMilli" > 0;--> statement-breakpoint
CREATE TABLE `workDays` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`workerId` text NOT NULL,
	`date` text NOT NULL,
	`wage` text NOT NULL,
	`currency` text NOT NULL,
	`units` text NOT NULL,
	`cropId` text
);
--> statement-breakpoint
CREATE INDEX `workDays_seq` ON `workDays` (`seq`);--> statement-breakpoint
CREATE INDEX `workDays_deleted` ON `workDays` (`deletedAt`,`id`) WHERE "deletedAt" is not null;--> statement-breakpoint
CREATE INDEX `workDays_worker` ON `workDays` (`workerId`,`date`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `workDays_date` ON `workDays` (`date`) WHERE "deletedAt" is null;--> statement-breakpoint
CREATE INDEX `workDays_crop` ON `workDays` (`cropId`) WHERE "deletedAt" is null and "cropId" is not null;--> statement-breakpoint
CREATE TABLE `workers` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`deletedAt` text,
	`seq` integer NOT NULL,
	`origin` text,
	`personId` text NOT NULL,
	`defaultDailyWage` text NOT NULL,
	`currency` text NOT NULL,
	`gang` integer DEFAULT false NOT NULL,
	`retired` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `workers_seq` ON `workers` (`seq`);--> statement-breakpoint
CREATE INDEX `workers_deleted` ON `workers` (`deletedAt`,`id`) WHERE "deletedAt" is not null;