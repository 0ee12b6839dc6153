<?xml version="1.0" encoding="utf-8"?>
<!-- The app's theme colors. The widget cannot read src/theme, so they are repeated here. -->
<resources>
  <color name="widget_background">#FFFFFF</color>
  <color name="widget_control">#E0EAE1</color>
  <color name="widget_text">#0F172A</color>
  <color name="widget_text_muted">#56657A</color>
  <color name="widget_ring">#16A34A</color>
  <color name="widget_over_target">#F59E0B</color>
  <color name="widget_protein">#7059E8</color>
  <color name="widget_carbs">#0891B2</color>
  <color name="widget_fat">#D97706</color>
</resources>
