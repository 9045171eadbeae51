-- One generated account as release 1.0 stored it on a device. Never edit it.

PRAGMA user_version = 1;
BEGIN TRANSACTION;
CREATE TABLE health_days (
    stream text not null,
    day integer not null,
    -- As packSamples gives them.
    samples text not null,
    primary key (stream, day)
  );
INSERT INTO "health_days" VALUES('sleep',20766,'{"origin":1794261600000,"times":[[0,14400000,[["light",0,14400000]]]],"columns":[["id",["com.example.watch-light-1794261600000-1794276000000"]],["source",["watch"]],["writer",["com.example.watch"]],["startZone",[null]],["endZone",[null]],["kind",["sleep"]]]}');
INSERT INTO "health_days" VALUES('sleep',20767,'{"origin":1794276000000,"times":[[0,5400000,[["deep",0,5400000]]],[5400000,11400000,[["rem",5400000,11400000]]]],"columns":[["id",["com.example.watch-deep-1794276000000-1794281400000","com.example.watch-rem-1794281400000-1794287400000"]],["source",["watch"]],["writer",["com.example.watch"]],["startZone",[null]],["endZone",[null]],["kind",["sleep"]]]}');
CREATE TABLE health_ids (
    stream text not null,
    id text not null,
    day integer not null,
    primary key (stream, id)
  ) without rowid;
INSERT INTO "health_ids" VALUES('sleep','com.example.watch-deep-1794276000000-1794281400000',20767);
INSERT INTO "health_ids" VALUES('sleep','com.example.watch-light-1794261600000-1794276000000',20766);
INSERT INTO "health_ids" VALUES('sleep','com.example.watch-rem-1794281400000-1794287400000',20767);
CREATE TABLE health_skipped (id text primary key);
CREATE TABLE local_values (key text primary key, value text not null);
INSERT INTO "local_values" VALUES('health','{"status":"connected","failure":null,"access":{"sleep":0},"places":{"sleep":{"cursor":"HKCategoryTypeIdentifierSleepAnalysis|3|first","reached":1731265200000,"isRefused":false,"readAt":1794337200000}},"historyStart":1731265200000,"lastReadAt":1794337200000,"lastChangeAt":1794337200000,"storeMetrics":["sleep","sleepStages"],"watchMetrics":["sleep","sleepStages"],"lastWatchReadingAt":1794287400000}');
CREATE TABLE outbox (
    position integer primary key autoincrement,
    collection text not null,
    id text not null,
    -- The device's clock at the edit. Null once checked against the server's.
    edited_at integer,
    -- The stamp given at the edit, so that the check reads only the records that it changes.
    first_stamp integer,
    -- The stamp of the version that was edited, which this edit must follow.
    follows integer not null,
    refusal text,
    unique (collection, id)
  );
INSERT INTO "outbox" VALUES(24,'meals','snack:2026-11-10',1794337200000,1794337200000,0,NULL);
CREATE TABLE photos (position integer primary key, key text not null unique, state text not null);
INSERT INTO "photos" VALUES(1,'5d0c5a52-6f0e-4a53-9d1c-0d6f1c0a7e01','unsent');
CREATE TABLE records (
    collection text not null,
    id text not null,
    date text,
    instant integer,
    source text,
    metric text,
    deleted integer not null,
    body text not null,
    primary key (collection, id)
  );
INSERT INTO "records" VALUES('sleep','hk:com.example.watch:1794261600000','2026-11-10',1794287400000,'watch','sleep',0,'{"id":"hk:com.example.watch:1794261600000","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"source":"watch","writer":"com.example.watch","date":"2026-11-10","start":1794261600000,"end":1794287400000,"startOffsetMin":60,"endOffsetMin":60,"asleepMin":430,"awakeMin":0,"remMin":100,"lightMin":240,"deepMin":90,"unstagedMin":null,"efficiency":1,"stages":[{"stage":"light","start":1794261600000,"end":1794276000000},{"stage":"deep","start":1794276000000,"end":1794281400000},{"stage":"rem","start":1794281400000,"end":1794287400000}]}');
INSERT INTO "records" VALUES('connections','watch:phone',NULL,NULL,NULL,NULL,0,'{"id":"watch:phone","updatedAt":1794337200001,"updatedBy":"phone","deleted":false,"provider":"watch","deviceId":"phone","status":"connected","metrics":["sleep","sleepStages"],"lastSyncAt":1794337200000,"progress":null,"reason":null,"accessEndedAt":null,"errorMessage":null}');
INSERT INTO "records" VALUES('connections','healthStore:phone',NULL,NULL,NULL,NULL,0,'{"id":"healthStore:phone","updatedAt":1794337200002,"updatedBy":"phone","deleted":false,"provider":"healthStore","deviceId":"phone","status":"connected","metrics":["sleep","sleepStages"],"lastSyncAt":1794337200000,"progress":null,"reason":null,"accessEndedAt":null,"errorMessage":null}');
INSERT INTO "records" VALUES('settings','units',NULL,NULL,NULL,NULL,0,'{"id":"units","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"value":"imperial"}');
INSERT INTO "records" VALUES('vitals','hrv_rmssd_ms:2026-11-08','2026-11-08',1794119580000,'watch','hrv',0,'{"id":"hrv_rmssd_ms:2026-11-08","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"source":"watch","writer":"com.apple.health.generated","type":"hrv_rmssd_ms","method":"daily","value":47,"date":"2026-11-08","recordedAt":1794119580000,"offsetMin":60}');
INSERT INTO "records" VALUES('vitals','resting_hr_bpm:2026-11-08','2026-11-08',1794119580000,'watch','rhr',0,'{"id":"resting_hr_bpm:2026-11-08","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"source":"watch","writer":"com.apple.health.generated","type":"resting_hr_bpm","method":"daily","value":55,"date":"2026-11-08","recordedAt":1794119580000,"offsetMin":60}');
INSERT INTO "records" VALUES('vitals','active_energy_kcal:2026-11-08','2026-11-08',1794119580000,'watch','energy',0,'{"id":"active_energy_kcal:2026-11-08","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"source":"watch","writer":"com.apple.health.generated","type":"active_energy_kcal","method":"daily","value":1638,"date":"2026-11-08","recordedAt":1794119580000,"offsetMin":60}');
INSERT INTO "records" VALUES('vitals','hrv_rmssd_ms:2026-11-09','2026-11-09',1794203100000,'watch','hrv',0,'{"id":"hrv_rmssd_ms:2026-11-09","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"source":"watch","writer":"com.apple.health.generated","type":"hrv_rmssd_ms","method":"daily","value":64,"date":"2026-11-09","recordedAt":1794203100000,"offsetMin":60}');
INSERT INTO "records" VALUES('vitals','resting_hr_bpm:2026-11-09','2026-11-09',1794203100000,'watch','rhr',0,'{"id":"resting_hr_bpm:2026-11-09","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"source":"watch","writer":"com.apple.health.generated","type":"resting_hr_bpm","method":"daily","value":50,"date":"2026-11-09","recordedAt":1794203100000,"offsetMin":60}');
INSERT INTO "records" VALUES('vitals','active_energy_kcal:2026-11-09','2026-11-09',1794203100000,'watch','energy',0,'{"id":"active_energy_kcal:2026-11-09","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"source":"watch","writer":"com.apple.health.generated","type":"active_energy_kcal","method":"daily","value":386,"date":"2026-11-09","recordedAt":1794203100000,"offsetMin":60}');
INSERT INTO "records" VALUES('vitals','hrv_rmssd_ms:2026-11-10','2026-11-10',1794288600000,'watch','hrv',0,'{"id":"hrv_rmssd_ms:2026-11-10","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"source":"watch","writer":"com.apple.health.generated","type":"hrv_rmssd_ms","method":"daily","value":57,"date":"2026-11-10","recordedAt":1794288600000,"offsetMin":60}');
INSERT INTO "records" VALUES('vitals','resting_hr_bpm:2026-11-10','2026-11-10',1794288600000,'watch','rhr',0,'{"id":"resting_hr_bpm:2026-11-10","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"source":"watch","writer":"com.apple.health.generated","type":"resting_hr_bpm","method":"daily","value":51,"date":"2026-11-10","recordedAt":1794288600000,"offsetMin":60}');
INSERT INTO "records" VALUES('vitals','active_energy_kcal:2026-11-10','2026-11-10',1794288600000,'watch','energy',0,'{"id":"active_energy_kcal:2026-11-10","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"source":"watch","writer":"com.apple.health.generated","type":"active_energy_kcal","method":"daily","value":1188,"date":"2026-11-10","recordedAt":1794288600000,"offsetMin":60}');
INSERT INTO "records" VALUES('workouts','workout:2026-11-08','2026-11-08',1794129240000,'watch','workouts',0,'{"id":"workout:2026-11-08","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"source":"watch","writer":"com.apple.health.generated","externalId":"2026-11-08","type":"run","date":"2026-11-08","start":1794129240000,"end":1794135540000,"offsetMin":60,"durationMin":105,"distanceKm":17.78,"avgHr":155,"maxHr":171,"kcal":1260,"deviceModel":null}');
INSERT INTO "records" VALUES('workouts','workout:2026-11-10','2026-11-10',1794331680000,'watch','workouts',0,'{"id":"workout:2026-11-10","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"source":"watch","writer":"com.apple.health.generated","externalId":"2026-11-10","type":"run","date":"2026-11-10","start":1794331680000,"end":1794334980000,"offsetMin":60,"durationMin":55,"distanceKm":11.46,"avgHr":161,"maxHr":182,"kcal":700,"deviceModel":null}');
INSERT INTO "records" VALUES('habits','alcohol',NULL,1794078000000,NULL,NULL,0,'{"id":"alcohol","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"name":"Alcohol","kind":"boolean","unit":null,"archived":false,"createdAt":1794078000000,"mergedInto":null}');
INSERT INTO "records" VALUES('habits','caffeine',NULL,1794078000000,NULL,NULL,0,'{"id":"caffeine","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"name":"Caffeine","kind":"quantity","unit":"cups","archived":false,"createdAt":1794078000000,"mergedInto":null}');
INSERT INTO "records" VALUES('habits','late-screens',NULL,1794078000000,NULL,NULL,0,'{"id":"late-screens","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"name":"Late screens","kind":"boolean","unit":null,"archived":false,"createdAt":1794078000000,"mergedInto":null}');
INSERT INTO "records" VALUES('habitEntries','caffeine:2026-11-08','2026-11-08',NULL,NULL,NULL,0,'{"id":"caffeine:2026-11-08","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"habitId":"caffeine","date":"2026-11-08","done":null,"amount":0}');
INSERT INTO "records" VALUES('habitEntries','caffeine:2026-11-09','2026-11-09',NULL,NULL,NULL,0,'{"id":"caffeine:2026-11-09","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"habitId":"caffeine","date":"2026-11-09","done":null,"amount":3}');
INSERT INTO "records" VALUES('meals','snack:2026-11-10','2026-11-10',1794321420000,NULL,NULL,0,'{"id":"snack:2026-11-10","updatedAt":1794337200000,"updatedBy":"phone","deleted":false,"date":"2026-11-10","eatenAt":1794321420000,"offsetMin":60,"mealType":"snack","name":"Skyr","photoKey":"5d0c5a52-6f0e-4a53-9d1c-0d6f1c0a7e01","kcal":600,"proteinG":18,"carbsG":22,"fatG":2,"notes":null}');
CREATE TABLE summaries (date text primary key, body text not null);
INSERT INTO "summaries" VALUES('2026-11-10','{"date":"2026-11-10","sleepMin":430,"sleep":{"asleepMin":430,"baseline":null,"main":{"source":"watch","writer":"com.example.watch","start":1794261600000,"end":1794287400000,"startOffsetMin":60,"endOffsetMin":60,"asleepMin":430,"awakeMin":0,"remMin":100,"lightMin":240,"deepMin":90,"unstagedMin":null,"efficiency":1},"origins":[{"source":"watch","writer":"com.example.watch"}]},"hrv":57,"rhr":51,"hrvReadings":[{"series":{"source":"watch","writer":"com.apple.health.generated","measure":"rmssd","waking":false},"value":57,"baseline":null,"priorCount":2}],"rhrReadings":[{"series":{"source":"watch","writer":"com.apple.health.generated","measure":"restingHr","waking":false},"value":51,"baseline":null,"priorCount":2}],"recovery":null,"recoveryTerms":null,"baselineNights":3,"load":46.60526315789473,"workoutCount":1,"acuteLoad":132.26315789473685,"chronicLoad":33.06578947368421,"kcalIn":600,"proteinG":18,"carbsG":22,"fatG":2,"activeEnergy":{"source":"watch","writer":"com.apple.health.generated","kcal":1188},"computedAt":1794337200000}');
CREATE INDEX records_by_time on records (collection, date, instant) where deleted = 0;
CREATE INDEX records_by_metric on records (metric, source, date, instant, id)
    where metric is not null;
CREATE INDEX meals_by_photo on records (body ->> 'photoKey') where collection = 'meals' and deleted = 0;
DELETE FROM "sqlite_sequence";
INSERT INTO "sqlite_sequence" VALUES('outbox',24);
COMMIT;
