<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/primary" />
    <item android:drawable="@drawable/ic_mark" android:gravity="center" android:width="144dp" android:height="144dp" />
</layer-list>
