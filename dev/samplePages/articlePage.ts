export const ARTICLE_PAGE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>Why spaced practice beats cramming | Example Journal</title>
<meta property="og:title" content="Why spaced practice beats cramming">
<meta name="author" content="Example Journal">
<meta property="article:published_time" content="2026-10-05T08:00:00Z">
</head>
<body>
<nav><a href="/">Home</a> <a href="/learning">Learning</a> <a href="/subscribe">Subscribe</a></nav>
<main>
<article>
<h1>Why spaced practice beats cramming</h1>
<p class="byline">By Example Journal</p>
<div class="share-buttons"><a href="/share">Share this story</a></div>
<p>Six hours of study in one night feel more productive than one hour on each of six days. The
material is familiar by midnight, and the answers come quickly. A week later, most of it is gone,
while the student who spread the same hours over several days still has it.</p>
<h2>Forgetting is part of the method</h2>
<p>Recalling something that has started to fade takes effort, and that effort is what makes the
memory last. A review that comes <em>too soon</em> asks for none, so it adds little. A review that
comes too late is a first lesson all over again.</p>
<blockquote><p>Review just before you would have forgotten.</p></blockquote>
<h2>A plan for one chapter</h2>
<ol>
<li>Read the chapter, close it, and write down what you remember.</li>
<li>Test yourself on the next day.
<ul><li>Answer before you look.</li><li>Mark what you missed.</li></ul></li>
<li>Repeat after three days, after a week, and after a month.</li>
</ol>
<p>The exact gaps matter less than having gaps at all. To let a program choose them, see the
<a href="/docs/review-schedule">review schedule reference</a>, or print the
<a href="/pdf/study-planner">one-page planner</a>.</p>
</article>
<aside><h2>Most read</h2><a href="/notes">How to take notes that you will read again</a></aside>
</main>
<footer>A sample page for the Sheaf preview.</footer>
</body>
</html>`;
