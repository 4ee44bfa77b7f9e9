<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <!-- For Metro. A release build has no network access. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
