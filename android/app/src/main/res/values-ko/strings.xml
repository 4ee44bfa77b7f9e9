<resources>
    <string name="app_name">성경 연구 노트</string>
</resources>
