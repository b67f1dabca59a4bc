rules_version = '2';

// The shapes here mirror packages/engine/src/records/schemas.js, and
// test/rules holds the two together. Whatever is not allowed below is refused.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isWhole(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isInstant(value) {
      return isWhole(value, 0, 253370764800000);
    }

    function isLength(value) {
      return isWhole(value, 5, 720);
    }

    function isId(value) {
      return value.matches('[\\w-]{1,128}');
    }

    function isDate(value) {
      return value.matches('20\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])');
    }

    function isClock(value) {
      return value.matches('([01]\\d|2[0-3]):[0-5]\\d');
    }

    function isZone(value) {
      return value.matches('[\\w/+-]{1,64}');
    }

    function isList(value, most) {
      return value is list && value.size() <= most;
    }

    function maybeInstant(value) {
      return value == null || isInstant(value);
    }

    function maybeId(value) {
      return value == null || isId(value);
    }

    function maybeDate(value) {
      return value == null || isDate(value);
    }

    function maybeClock(value) {
      return value == null || isClock(value);
    }

    // The later version wins whatever the order of arrival: by updatedAt, then
    // autoAt, then writerId. The same version passes only as an identical retry.
    function beats(next, last) {
      let lead = next.updatedAt != last.get('updatedAt', 0)
        ? next.updatedAt - last.get('updatedAt', 0)
        : next.get('autoAt', 0) - last.get('autoAt', 0);
      return lead > 0 || (lead == 0 && (
        next.get('writerId', '') > last.get('writerId', '')
        || next.diff(last).affectedKeys().hasOnly(['syncedAt'])));
    }

    function mayWrite(uid, id, next, fields) {
      return isOwner(uid)
        && next.keys().hasOnly(fields.concat(
          ['id', 'updatedAt', 'autoAt', 'writerId', 'deletedAt', 'syncedAt']))
        && next.id == id
        && next.syncedAt == request.time
        && isInstant(next.updatedAt)
        && isInstant(next.get('autoAt', 0))
        && isId(next.get('writerId', 'none'))
        && maybeInstant(next.get('deletedAt', null))
        && (resource == null || beats(next, resource.data))
        // A deleted account's tokens stay valid for up to an hour.
        && !exists(/databases/$(database)/documents/deletions/$(uid));
    }

    function isProfile(uid, user) {
      return mayWrite(uid, uid, user,
          ['email', 'timeZone', 'createdAt', 'onboardingDone', 'wakeTime', 'sleepTime', 'away'])
        && user.email is string && user.email.size() <= 320
        && isZone(user.timeZone)
        && isInstant(user.createdAt)
        && user.onboardingDone is bool
        && maybeClock(user.get('wakeTime', null))
        && maybeClock(user.get('sleepTime', null))
        && (user.get('away', null) == null || isList(user.away, 500));
    }

    function isShift(day, weekday) {
      return day.size() == 5 && day.weekday == weekday
        && day.enabled is bool && day.overnight is bool
        && isClock(day.start) && isClock(day.end);
    }

    function isSchedule(uid, schedule) {
      let days = schedule.days;
      return mayWrite(uid, 'current', schedule, ['userId', 'days', 'overrides'])
        && schedule.userId == uid
        && isList(days, 7)
        && isShift(days[0], 0) && isShift(days[1], 1) && isShift(days[2], 2)
        && isShift(days[3], 3) && isShift(days[4], 4) && isShift(days[5], 5)
        && isShift(days[6], 6)
        && (schedule.get('overrides', null) == null
          || (schedule.overrides is map && schedule.overrides.size() <= 4000));
    }

    function isRecurrence(rule) {
      return rule.keys().hasOnly(['kind', 'days', 'n'])
        && rule.kind in ['none', 'daily', 'weekdays', 'weekly', 'everyN']
        && (rule.kind == 'everyN' ? isWhole(rule.n, 1, 365) : rule.get('n', null) == null)
        && (rule.kind == 'weekly'
          ? isList(rule.days, 7) && rule.days.size() > 0 && rule.days.hasOnly([0, 1, 2, 3, 4, 5, 6])
          : rule.get('days', null) == null);
    }

    // Text is measured with a pattern, because size() counts an emoji as two.
    function isTask(uid, id, task) {
      return mayWrite(uid, id, task,
          ['userId', 'title', 'defaultMinutes', 'preferredPart', 'recurrence', 'notes', 'archived',
           'createdAt', 'startTime', 'dayOffStartTime', 'anchorDate', 'endDate', 'fixed', 'earlier'])
        && task.userId == uid
        && task.title.matches('(?s).{1,80}')
        && isLength(task.defaultMinutes)
        && task.preferredPart in ['morning', 'afternoon', 'evening', 'any']
        && isRecurrence(task.recurrence)
        && (task.get('notes', null) == null || task.notes.matches('(?s).{0,500}'))
        && task.archived is bool
        && isInstant(task.createdAt)
        && maybeClock(task.get('startTime', null))
        && maybeClock(task.get('dayOffStartTime', null))
        && maybeDate(task.get('anchorDate', null))
        && maybeDate(task.get('endDate', null))
        && task.get('fixed', null) in [null, true, false]
        && (task.get('earlier', null) == null || isList(task.earlier, 50));
    }

    function isBlock(uid, id, block) {
      return mayWrite(uid, id, block,
          ['userId', 'taskId', 'planDate', 'start', 'minutes', 'endAt', 'status', 'doneAt',
           'snoozeCount', 'skipReason', 'rescheduledToId', 'rescheduledFromId', 'origin',
           'createdAt', 'timeZone', 'occurrenceDate', 'originalStart', 'actualStart',
           'actualMinutes', 'settledAt', 'rejoinedAt', 'overLimit'])
        && block.get('overLimit', 'unset')
          == (resource == null ? 'unset' : resource.data.get('overLimit', 'unset'))
        && block.userId == uid
        && isId(block.taskId)
        && isDate(block.planDate)
        && isInstant(block.start)
        && startsOnItsDate(block.start, block.planDate.split('-'))
        && isLength(block.minutes)
        && block.get('endAt', block.start + block.minutes * 60000)
          == block.start + block.minutes * 60000
        && block.status in ['planned', 'done', 'snoozed', 'skipped', 'rescheduled', 'missed']
        && block.origin in ['manual', 'recurrence', 'recommendation']
        && isWhole(block.snoozeCount, 0, 1000000)
        && isInstant(block.createdAt)
        && (block.get('skipReason', null) == null || block.skipReason.matches('(?s).{0,200}'))
        && (block.get('timeZone', null) == null || isZone(block.timeZone))
        && (block.get('actualMinutes', null) == null || isWhole(block.actualMinutes, 1, 720))
        && maybeDate(block.get('occurrenceDate', null))
        && maybeId(block.get('rescheduledToId', null))
        && maybeId(block.get('rescheduledFromId', null))
        && maybeInstant(block.get('doneAt', null))
        && maybeInstant(block.get('originalStart', null))
        && maybeInstant(block.get('actualStart', null))
        && maybeInstant(block.get('settledAt', null))
        && maybeInstant(block.get('rejoinedAt', null));
    }

    // In some zone, from UTC+14 to UTC-12. A false planDate would dodge the free limit.
    function startsOnItsDate(start, date) {
      let sinceMidnight = start - timestamp.date(int(date[0]), int(date[1]), int(date[2])).toMillis();
      return sinceMidnight >= -14 * 3600000 && sinceMidnight < 36 * 3600000;
    }

    function isSlot(slot) {
      return slot.size() == 2 && isInstant(slot.start) && isLength(slot.minutes);
    }

    function isRecommendation(uid, id, advice) {
      return mayWrite(uid, id, advice,
          ['userId', 'date', 'kind', 'targetBlockId', 'taskId', 'move', 'explanation', 'factors',
           'total', 'currentFactors', 'currentTotal', 'state', 'scope', 'decidedAt', 'before'])
        && advice.userId == uid
        && isDate(advice.date)
        && advice.kind in ['overload', 'fakeMorning', 'repeatMiss', 'ignoredSlot']
        && maybeId(advice.get('targetBlockId', null))
        && maybeId(advice.get('taskId', null))
        && advice.move.size() == 3
        && advice.move.type in ['moveTime', 'moveDay', 'shorten', 'drop']
        && isSlot(advice.move.from)
        && (advice.move.to == null || isSlot(advice.move.to))
        && advice.explanation is string && advice.explanation.size() <= 1000
        && isList(advice.factors, 4)
        && advice.total is number
        && (advice.get('currentFactors', null) == null || isList(advice.currentFactors, 4))
        && (advice.get('currentTotal', null) == null || advice.currentTotal is number)
        && advice.state in ['open', 'accepted', 'dismissed', 'expired']
        && advice.get('scope', null) in [null, 'series', 'once']
        && maybeInstant(advice.get('decidedAt', null))
        && (advice.get('before', null) == null
          || (advice.before.size() == 2 && advice.before.done is int && advice.before.total is int));
    }

    function isRecap(uid, id, recap) {
      return mayWrite(uid, id, recap,
          ['userId', 'weekStart', 'plannedMin', 'doneMin', 'completionPct', 'perDay', 'topMisses',
           'missCounts', 'ignoredSlots', 'overloadDays'])
        && recap.userId == uid
        && recap.weekStart == id && isDate(id)
        && isWhole(recap.plannedMin, 0, 1000000)
        && isWhole(recap.doneMin, 0, 1000000)
        && recap.completionPct >= 0 && recap.completionPct <= 100
        && isList(recap.perDay, 7)
        && isList(recap.topMisses, 10)
        && (recap.get('missCounts', null) == null || isList(recap.missCounts, 10))
        && isList(recap.ignoredSlots, 24)
        && isList(recap.overloadDays, 7);
    }

    // No client deletes a document: a delete is a write of deletedAt.
    match /users/{uid} {
      allow read: if isOwner(uid);
      allow create, update: if isProfile(uid, request.resource.data);

      match /schedule/current {
        allow read: if isOwner(uid);
        allow create, update: if isSchedule(uid, request.resource.data);
      }

      match /tasks/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isTask(uid, id, request.resource.data);
      }

      match /blocks/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isBlock(uid, id, request.resource.data);
      }

      match /recommendations/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isRecommendation(uid, id, request.resource.data);
      }

      match /recaps/{id} {
        allow read: if isOwner(uid);
        allow create, update: if isRecap(uid, id, request.resource.data);
      }

      match /entitlement/current {
        allow read: if isOwner(uid);
      }
    }

    match /deletions/{uid} {
      allow get: if isOwner(uid);
    }
  }
}
