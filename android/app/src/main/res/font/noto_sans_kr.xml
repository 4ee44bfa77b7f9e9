<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:fontStyle="normal" app:fontWeight="400" app:font="@font/notosanskr_400regular" />
    <font app:fontStyle="normal" app:fontWeight="700" app:font="@font/notosanskr_700bold" />
</font-family>
