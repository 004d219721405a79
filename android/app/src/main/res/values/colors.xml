<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="primary">#4F46E5</color>
    <color name="accent">#4F46E5</color>
</resources>
