<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="widget_description">Today’s calories and macros at a glance.</string>
  <string name="widget_open_app">Open the app</string>
  <string name="widget_kcal">kcal</string>
  <string name="widget_kcal_target">of %1$s kcal</string>
  <string name="widget_kcal_target_short">of %1$s</string>
  <string name="widget_grams">g</string>
  <string name="widget_grams_target">/ %1$s g</string>
  <string name="widget_protein">Protein</string>
  <string name="widget_carbs">Carbs</string>
  <string name="widget_fat">Fat</string>
  <string name="widget_protein_initial">P</string>
  <string name="widget_carbs_initial">C</string>
  <string name="widget_fat_initial">F</string>
</resources>
