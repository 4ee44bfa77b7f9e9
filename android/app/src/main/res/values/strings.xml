<resources>
    <string name="app_name">Bible Study Notes</string>
</resources>
