<resources>
  <color name="background">#101010</color>
  <color name="accent">#63CDB8</color>
</resources>
