<resources>
  <string name="add_source">ソースを追加</string>
  <string name="add_to_sheaf">Sheafに追加</string>
  <string name="share_saving">保存中…</string>
  <string name="share_failed">Sheafに保存できませんでした。空き容量を確認して、もう一度共有してください。</string>
</resources>
