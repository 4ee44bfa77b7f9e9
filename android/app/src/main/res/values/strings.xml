<resources>
    <string name="app_name">BibleStudyNotes</string>
</resources>
