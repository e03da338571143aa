rules_version = '2';

// A path or an operation that is not listed here is denied. No rule uses request.time, because
// queued writes arrive late.
service cloud.firestore {
  match /databases/{database}/documents {
    // ---- Callers ----

    // A token outlives a deactivation, so its claims are compared with the live user document.
    function hasSession() {
      return request.auth != null
        && matchesClaims(get(/databases/$(database)/documents/users/$(request.auth.uid)).data);
    }

    function matchesClaims(user) {
      return user.status == 'active'
        && user.role == request.auth.token.role
        && user.sessionVersion == request.auth.token.sessionVersion;
    }

    function hasRole(role) {
      return request.auth != null && request.auth.token.role == role && hasSession();
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId && hasSession();
    }

    function getPatient(patientId) {
      return get(/databases/$(database)/documents/patients/$(patientId)).data;
    }

    function isPatient(patientId) {
      return hasRole('patient') && request.auth.uid == patientId;
    }

    function isExpertOf(patientId) {
      return hasRole('expert')
        && request.auth.uid in getPatient(patientId).expertIds
        && getPatient(patientId).status != 'deleted';
    }

    function isPatientOrExpert(patientId) {
      return isPatient(patientId) || isExpertOf(patientId);
    }

    // ---- Values ----

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    // size() counts UTF-16 code units, as String.length does in the app.
    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    // Rules have no loops. Only a list of one-line strings survives the join and the split.
    function isLineList(value, maxCount, maxLength) {
      return value is list && value.size() <= maxCount && (
        value.size() == 0 || (
          value.join('\n').split('\n') == value
          && (value.join('\n') + '\n').matches('(.{1,' + string(maxLength) + '}\n)+')
        )
      );
    }

    function isTimestamp(value) {
      return value is int && value >= 0 && value <= 8640000000000000;
    }

    // timestamp.date fails for a date that is not in the calendar.
    function isLocalDate(value) {
      return value is string
        && value.matches('[12][0-9]{3}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])) is timestamp;
    }

    function hasIds(data, patientId, documentId) {
      return data.patientId == patientId
        && data.id == documentId
        && documentId.matches('[A-Za-z0-9_:-]{1,160}');
    }

    // The outbox repeats a write whose acknowledgement was lost.
    function isReplay() {
      return request.resource.data == resource.data;
    }

    function isNextRevision() {
      return request.resource.data.revision == resource.data.revision + 1;
    }

    // ---- Documents that clients write ----

    function isMoodEntry(data) {
      return hasExactKeys(data, ['id', 'patientId', 'score', 'tags', 'note', 'loggedAt', 'localDate'])
        && data.score is int && data.score >= 1 && data.score <= 5
        && isLineList(data.tags, 20, 30)
        && isOptionalText(data.note, 1000)
        && isTimestamp(data.loggedAt)
        && isLocalDate(data.localDate);
    }

    function isHealthSample(data) {
      return hasExactKeys(data, [
          'id', 'patientId', 'metric', 'localDate', 'value', 'unit', 'startAt', 'endAt', 'sourceId'
        ])
        && data.metric in ['steps', 'sleep_minutes', 'heart_rate', 'active_energy', 'exercise_minutes']
        && isLocalDate(data.localDate)
        && data.id == data.metric + '_' + data.localDate
        && data.sourceId == data.id
        && data.value is number && data.value >= 0 && data.value <= 1000000
        && isText(data.unit, 20)
        && isTimestamp(data.startAt)
        && isTimestamp(data.endAt)
        && data.startAt <= data.endAt;
    }

    // 5,000 UTF-16 code units are at most 15,000 bytes. With the IV and the tag that is 20,040
    // characters of base64.
    function isJournalEntry(data) {
      return hasExactKeys(data, [
          'id', 'patientId', 'body', 'revision', 'writeIds', 'localDate', 'createdAt', 'updatedAt'
        ])
        && isLineList(data.writeIds, 20, 40)
        && isText(data.body, 20040)
        && data.body.matches('[A-Za-z0-9+/]+={0,2}')
        && data.revision is int && data.revision >= 1
        && isLocalDate(data.localDate)
        && isTimestamp(data.createdAt)
        && isTimestamp(data.updatedAt);
    }

    function isReminder(data) {
      return hasExactKeys(data, ['id', 'patientId', 'userId', 'kind', 'refId', 'time', 'enabled'])
        && data.userId == data.patientId
        && data.kind in ['medication', 'mood', 'questionnaire']
        && isOptionalText(data.refId, 160)
        && data.time.matches('([01][0-9]|2[0-3]):[0-5][0-9]')
        && data.enabled is bool;
    }

    // A request may evaluate 1,000 expressions. With isText, a full safety plan would exceed that.
    function isContact(contact) {
      return contact.size() == 2
        && contact.name.matches('.{1,100}')
        && (contact.phone == null || contact.phone.matches('.{1,30}'));
    }

    function isContactList(value) {
      let count = value.size();
      return value is list && count <= 5
        && (count < 1 || isContact(value[0]))
        && (count < 2 || isContact(value[1]))
        && (count < 3 || isContact(value[2]))
        && (count < 4 || isContact(value[3]))
        && (count < 5 || isContact(value[4]));
    }

    function isSafetyPlan(data) {
      return hasExactKeys(data, [
          'id', 'patientId', 'warningSigns', 'copingActions', 'distractions', 'supportContacts',
          'professionalContacts', 'safetyMeasures', 'revision', 'updatedAt'
        ])
        && isLineList(data.warningSigns, 20, 300)
        && isLineList(data.copingActions, 20, 300)
        && isLineList(data.distractions, 20, 300)
        && isLineList(data.safetyMeasures, 20, 300)
        && isContactList(data.supportContacts)
        && isContactList(data.professionalContacts)
        && data.revision is int && data.revision >= 1
        && isTimestamp(data.updatedAt);
    }

    // The server fills in the fields that are fixed here.
    function isNewMessage(data) {
      return hasExactKeys(data, [
          'id', 'patientId', 'threadPatientId', 'senderId', 'senderName', 'body', 'createdAt',
          'receivedAt', 'emailDueAt', 'readAt'
        ])
        && data.threadPatientId == data.patientId
        && data.senderId == request.auth.uid
        && isText(data.body, 4000)
        && isTimestamp(data.createdAt)
        && data.senderName == null
        && data.receivedAt == 8640000000000000
        && data.emailDueAt == null
        && data.readAt == null;
    }

    function isSignalingMessage(data) {
      return hasExactKeys(data, ['id', 'patientId', 'senderId', 'payload', 'createdAt'])
        && data.senderId == request.auth.uid
        && isText(data.payload, 50000)
        && isTimestamp(data.createdAt);
    }

    // ---- Paths ----

    match /config/clinic {
      allow get: if hasSession();
    }

    match /users/{userId} {
      allow read: if isUser(userId) || hasRole('admin');

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
        allow update: if isUser(userId)
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['readAt'])
          && isTimestamp(request.resource.data.readAt);
      }
    }

    match /patients/{patientId} {
      allow read: if hasRole('admin');
      allow get: if isPatientOrExpert(patientId);

      function isOwnWrite(documentId) {
        return isPatient(patientId) && hasIds(request.resource.data, patientId, documentId);
      }

      match /moodEntries/{entryId} {
        allow read: if isPatientOrExpert(patientId);
        allow create, update: if isOwnWrite(entryId) && isMoodEntry(request.resource.data);
        allow delete: if isPatient(patientId);
      }

      match /healthSamples/{sampleId} {
        allow read: if isPatient(patientId)
          || (isExpertOf(patientId) && getPatient(patientId).hasHealthConsent);
        allow create, update: if isOwnWrite(sampleId)
          && getPatient(patientId).hasHealthConsent
          && isHealthSample(request.resource.data);
        allow delete: if isPatient(patientId);
      }

      match /journalEntries/{entryId} {
        allow read, delete: if isPatient(patientId);
        allow create, update: if isOwnWrite(entryId)
          && (resource == null || isNextRevision() || isReplay())
          && isJournalEntry(request.resource.data);
      }

      match /reminders/{reminderId} {
        allow read, delete: if isPatient(patientId);
        allow create, update: if isOwnWrite(reminderId) && isReminder(request.resource.data);
      }

      match /safetyPlans/{planId} {
        allow read: if isPatient(patientId)
          || (isExpertOf(patientId) && getPatient(patientId).isSafetyPlanShared);
        allow create, update: if isOwnWrite(planId)
          && (resource == null || isNextRevision() || isReplay())
          && isSafetyPlan(request.resource.data);
        allow delete: if isPatient(patientId);
      }

      // Once the server has changed a message, a replay is denied. The sender then reads it.
      match /messages/{messageId} {
        allow read: if isPatientOrExpert(patientId);
        allow create: if isPatientOrExpert(patientId)
          && hasIds(request.resource.data, patientId, messageId)
          && isNewMessage(request.resource.data);
        allow update: if isPatientOrExpert(patientId)
          && resource.data.senderId == request.auth.uid
          && isReplay();
      }

      match /medications/{medicationId} {
        allow read: if isPatientOrExpert(patientId);
      }

      match /doseLogs/{doseLogId} {
        allow read: if isPatientOrExpert(patientId);
      }

      match /questionnaireResponses/{responseId} {
        allow read: if isPatientOrExpert(patientId);
      }

      match /riskFlags/{flagId} {
        allow read: if isPatientOrExpert(patientId);
      }

      match /chatMessages/{messageId} {
        allow read: if isPatient(patientId);
      }

      match /pointsEvents/{eventId} {
        allow read: if isPatient(patientId);
      }

      match /consentRecords/{recordId} {
        allow read: if isPatient(patientId);
      }

      match /privateState/{stateId} {
        allow read: if isPatient(patientId);
      }
    }

    match /patientSummaries/{patientId} {
      allow read: if hasRole('expert') && request.auth.uid in resource.data.expertIds;
    }

    match /availabilitySchedules/{expertId} {
      allow get: if hasRole('expert') && request.auth.uid == expertId;
    }

    match /availabilitySlots/{slotId} {
      allow read: if isUser(resource.data.expertId)
        || (hasRole('patient') && resource.data.expertId in getPatient(request.auth.uid).expertIds);
    }

    match /appointments/{appointmentId} {
      // Each role has its own statement, because a query constrains only that role's field.
      allow read: if hasRole('patient') && resource.data.patientId == request.auth.uid;
      allow read: if hasRole('expert') && resource.data.expertId == request.auth.uid;
      allow read: if hasRole('admin');
      allow get: if resource == null && hasSession();

      function getAppointment() {
        return get(/databases/$(database)/documents/appointments/$(appointmentId)).data;
      }

      function isInCall(appointment) {
        return appointment.status == 'in_progress'
          && isPatientOrExpert(appointment.patientId)
          && request.auth.uid in [appointment.patientId, appointment.expertId];
      }

      match /signalingMessages/{messageId} {
        allow read: if isInCall(getAppointment());
        allow create: if isInCall(getAppointment())
          && hasIds(request.resource.data, getAppointment().patientId, messageId)
          && isSignalingMessage(request.resource.data);
        allow update: if isInCall(getAppointment())
          && resource.data.senderId == request.auth.uid
          && isReplay();
      }
    }

    match /assignments/{assignmentId} {
      allow read: if hasRole('admin');
    }

    match /auditLogEntries/{entryId} {
      allow read: if hasRole('admin') || isPatient(resource.data.patientId);
    }
  }
}
