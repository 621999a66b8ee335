<resources>
  <color name="background">#F7F8FA</color>
  <color name="accent">#0E6B5E</color>
  <color name="icon_background">#0E5F54</color>
</resources>
