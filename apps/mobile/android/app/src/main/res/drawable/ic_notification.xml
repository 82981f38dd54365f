<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:pathData="M3,6h6v6h6v6h6" android:strokeColor="#FFFFFF" android:strokeWidth="3.2"
        android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>
