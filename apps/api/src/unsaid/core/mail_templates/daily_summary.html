<p>New suggestions: {{ suggestion_count }}</p>
<p>New follow-ups: {{ follow_up_count }}</p>
<p>Flagged: {{ flagged_count }}</p>
{% if usage.level != "ok" %}
<p>You have used {{ usage.submission_count }} of this month’s {{ monthly_limit }} suggestions.</p>
{% endif %}
<p>Open Unsaid to read them. You can turn this email off in Settings.</p>
