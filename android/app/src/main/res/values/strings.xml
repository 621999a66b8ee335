<resources>
  <string name="app_name" translatable="false">Sheaf</string>
  <string name="add_source">Add source</string>
  <string name="add_to_sheaf">Add to Sheaf</string>
  <string name="share_saving">Saving…</string>
  <string name="share_failed">Couldn’t save this to Sheaf. Check your free space and share it again.</string>
</resources>
