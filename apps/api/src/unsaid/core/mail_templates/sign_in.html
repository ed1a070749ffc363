<p><a href="{{ url }}">Sign in to Unsaid</a></p>
<p>Open the link on your phone. It works once, for {{ lifetime_minutes }} minutes.</p>
<p>If you didn’t ask for it, ignore this email.</p>
