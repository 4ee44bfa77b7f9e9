<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#1A7774" android:pathData="M0 0h108v108H0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M28 36q14-4 24 3v36q-10-7-24-3zM80 36q-14-4-24 3v36q10-7 24-3z" />
    <path android:fillColor="#2AC1BC" android:pathData="M66 34.900l8-.100V56l-4-4-4 4z" />
</vector>
