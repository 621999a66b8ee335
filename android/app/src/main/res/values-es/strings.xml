<resources>
  <string name="add_source">Añadir fuente</string>
  <string name="add_to_sheaf">Añadir a Sheaf</string>
  <string name="share_saving">Guardando…</string>
  <string name="share_failed">No se pudo guardar en Sheaf. Comprueba el espacio libre y vuelve a compartirlo.</string>
</resources>
