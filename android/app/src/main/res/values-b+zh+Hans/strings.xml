<resources>
  <string name="add_source">添加来源</string>
  <string name="add_to_sheaf">添加到 Sheaf</string>
  <string name="share_saving">正在保存…</string>
  <string name="share_failed">无法保存到 Sheaf。请检查剩余空间，然后重新分享。</string>
</resources>
