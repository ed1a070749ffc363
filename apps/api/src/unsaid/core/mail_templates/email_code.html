<p>Your {{ "" if white_label else "Unsaid " }}verification code is <strong>{{ code }}</strong></p>
<p>It works for {{ lifetime_minutes }} minutes. If you didn’t ask for it, ignore this email.</p>
