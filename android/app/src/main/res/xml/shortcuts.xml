<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:icon="@drawable/ic_add_source"
    android:shortcutId="add_source"
    android:shortcutShortLabel="@string/add_source">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="sheaf://add"
      android:targetClass="app.sheaf.ShortcutActivity"
      android:targetPackage="app.sheaf" />
  </shortcut>
</shortcuts>
