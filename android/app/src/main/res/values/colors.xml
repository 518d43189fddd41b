<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F6F7F8</color>
    <color name="surface">#FFFFFF</color>
    <color name="text">#252233</color>
    <color name="text_secondary">#636773</color>
    <color name="positive">#0A7A4B</color>
    <color name="wishlist_series">#7B72E0</color>
    <color name="wishlist_text">#665CD6</color>
    <color name="logo_background">#252233</color>
</resources>
