export const DOCUMENTATION_PAGE = `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>Review schedule reference - Example Docs</title></head>
<body>
<div class="sidebar"><a href="/docs">Overview</a> <a href="/docs/install">Install</a></div>
<main>
<h1>Review schedule reference</h1>
<p>A schedule decides when a card is shown again. Each correct answer multiplies the interval, and
a wrong answer resets it, so that difficult cards come back often and easy ones rarely.</p>
<section id="options">
<h2>Options<a class="headerlink" href="#options">¶</a></h2>
<table>
<thead><tr><th>Option</th><th>Default</th><th>Meaning</th></tr></thead>
<tbody>
<tr><td><code>first_days</code></td><td>1</td><td>Days before the first review</td></tr>
<tr><td><code>factor</code></td><td>2.5</td><td>Growth after a correct answer</td></tr>
<tr><td><code>max_days</code></td><td>180</td><td>The longest interval</td></tr>
</tbody>
</table>
</section>
<section id="example">
<h2>Example<a class="headerlink" href="#example">¶</a></h2>
<p>This function returns the next interval in days, given the current one and the last answer.</p>
<div class="highlight language-python"><button>Copy</button><pre>def get_next_interval(days, is_correct):
    <span class="comment"># A wrong answer starts the card again.</span>
    if not is_correct:
        return 1
    return min(round(days * 2.5), 180)</pre></div>
<aside class="note"><p>An interval counts from the day of the answer, not from the day on which
the card was due. Read <a href="../articles/spaced-practice">why spacing works</a>.</p></aside>
</section>
</main>
</body>
</html>`;
