<?xml version="1.0" encoding="utf-8"?>
<!-- The app's theme colors. The widget cannot read src/theme, so they are repeated here. -->
<resources>
  <color name="widget_background">#181D2E</color>
  <color name="widget_control">#2F3445</color>
  <color name="widget_text">#E9EBFB</color>
  <color name="widget_text_muted">#9AA8BD</color>
  <color name="widget_ring">#4BE277</color>
  <color name="widget_over_target">#FBBF24</color>
  <color name="widget_protein">#A99BFF</color>
  <color name="widget_carbs">#22C7E6</color>
  <color name="widget_fat">#FBB040</color>
</resources>
