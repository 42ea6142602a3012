package {{package}}

import android.content.res.Configuration
import android.os.Bundle
import android.text.Html
import android.widget.ScrollView
import android.widget.TextView
import androidx.appcompat.app.AppCompatActivity
import androidx.core.view.WindowCompat

/** Shows the privacy policy when Health Connect asks for it. */
class PrivacyActivity : AppCompatActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)

    val html = resources.openRawResource(R.raw.privacy_policy).bufferedReader().use { it.readText() }
    val margin = (20 * resources.displayMetrics.density).toInt()
    val policy = TextView(this)
    policy.setTextAppearance(android.R.style.TextAppearance_Material_Subhead)
    policy.setPadding(margin, margin, margin, margin)
    policy.text = Html.fromHtml(html, Html.FROM_HTML_MODE_LEGACY)

    val page = ScrollView(this)
    page.fitsSystemWindows = true
    page.addView(policy)
    setContentView(page)

    val isLight =
      (resources.configuration.uiMode and Configuration.UI_MODE_NIGHT_MASK) != Configuration.UI_MODE_NIGHT_YES
    val bars = WindowCompat.getInsetsController(window, page)
    bars.isAppearanceLightStatusBars = isLight
    bars.isAppearanceLightNavigationBars = isLight
  }
}
