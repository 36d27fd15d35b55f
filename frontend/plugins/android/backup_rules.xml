<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Setlists are in the database; the token is in shared preferences. -->
<full-backup-content>
  <include domain="database" path="." />
</full-backup-content>
