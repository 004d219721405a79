<?xml version="1.0" encoding="utf-8"?>
<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/inter_500" app:fontStyle="normal" app:fontWeight="500" />
    <font app:font="@font/inter_600" app:fontStyle="normal" app:fontWeight="600" />
    <font app:font="@font/inter_700" app:fontStyle="normal" app:fontWeight="700" />
    <font app:font="@font/inter_800" app:fontStyle="normal" app:fontWeight="800" />
    <font app:font="@font/inter_900" app:fontStyle="normal" app:fontWeight="900" />
</font-family>
