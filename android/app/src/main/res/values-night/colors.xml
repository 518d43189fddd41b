<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#14121D</color>
    <color name="surface">#211E2E</color>
    <color name="text">#F4F3F8</color>
    <color name="text_secondary">#A7A4B8</color>
    <color name="positive">#53EFAE</color>
    <color name="wishlist_series">#A9A2FF</color>
    <color name="wishlist_text">#A9A2FF</color>
</resources>
