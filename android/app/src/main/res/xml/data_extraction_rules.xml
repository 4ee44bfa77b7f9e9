<!--
  From Android 12, allowBackup="false" does not stop a move to a new phone. Only the user's work goes
  along: the preferences belong to this device, and the Bible is copied anew.
-->
<data-extraction-rules>
    <device-transfer>
        <include domain="file" path="databases/user.db" />
        <include domain="file" path="databases/user.db-journal" />
        <include domain="file" path="databases/user.db-wal" />
        <include domain="file" path="originals" />
    </device-transfer>
</data-extraction-rules>
