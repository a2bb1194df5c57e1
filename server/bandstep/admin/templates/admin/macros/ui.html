{# A tone is primary, muted, danger, warning or a skill's name. An icon is a symbol in icons.svg. #}

{% macro icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="{{ build_static_url('icons.svg') }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro logo(size) -%}
  <img src="{{ build_static_url('logo.svg') }}" width="{{ size }}" height="{{ size }}" alt="">
{%- endmacro %}

{% macro logo_steps() -%}
  <svg viewBox="0 0 120 120" aria-hidden="true"{{ kwargs|xmlattr }}><use href="{{ build_static_url('logo.svg') }}#steps"/></svg>
{%- endmacro %}

{% macro tile(icon_name, tone="primary") -%}
  <span class="tile tone-{{ tone }}">{{ icon(icon_name) }}</span>
{%- endmacro %}

{% macro skill_tile(skill) -%}
  {% if skill -%}
    {{ tile({"L": "headset", "R": "book", "W": "create", "S": "mic"}[skill], skill.name|lower) }}
  {%- else -%}
    {{ tile("library") }}
  {%- endif %}
{%- endmacro %}

{% macro badge(text, tone="muted") -%}
  <span class="badge tone-{{ tone }}">{{ text }}</span>
{%- endmacro %}

{% macro owner_badge(material) -%}
  {{ badge("Your school", "primary") if material.school_id else badge("Starter") }}
{%- endmacro %}

{% macro link_button(label, url, icon_name=none, variant="") -%}
  <a class="button {{ variant }}" href="{{ url }}">{{ icon(icon_name) if icon_name }}{{ label }}</a>
{%- endmacro %}

{% macro linked_item(thumbnail, label, url, caption=none) -%}
  <div class="media">{{ thumbnail }}<div><a href="{{ url }}">{{ label }}</a>{% if caption %} <p class="caption">{{ caption }}</p>{% endif %}</div></div>
{%- endmacro %}

{% macro person(user) -%}
  {% set tone = ["listening", "reading", "writing", "speaking", "primary"][user.id.int % 5] -%}
  {% set avatar %}<span class="avatar tone-{{ tone }}" aria-hidden="true">{{ user.display_name|format_initials }}</span>{% endset -%}
  {{ linked_item(avatar, user.display_name, url_for("admin.accounts.edit_account", user_id=user.id), user.username) }}
{%- endmacro %}

{% macro lesson_caption(lesson) -%}
  {{ lesson.criterion.display_name if lesson.criterion else "General" }} · {{ lesson.minutes }} min
{%- endmacro %}

{% macro lesson_item(lesson) -%}
  {% set url = url_for("admin.lessons.show_lesson", lesson_id=lesson.id) -%}
  {{ linked_item(skill_tile(lesson.criterion and lesson.criterion.skill), lesson.title, url, lesson_caption(lesson)) }}
{%- endmacro %}

{% macro notice(text, tone) -%}
  <div class="notice tone-{{ tone }}" role="{{ 'alert' if tone == 'danger' else 'status' }}">
    {{ icon("checkmark-circle" if tone == "primary" else "alert-circle") }}<p>{{ text }}</p>
  </div>
{%- endmacro %}

{% macro tab(label, url, is_current) -%}
  <a class="tab" href="{{ url }}"{% if is_current %} aria-current="page"{% endif %}>{{ label }}</a>
{%- endmacro %}

{% macro hero(label, title, text) -%}
  <section class="hero">
    {{ logo_steps(class="watermark") }}
    <span class="hero-label">{{ label }}</span>
    <h2>{{ title }}</h2>
    <p class="narrow">{{ text }}</p>
    {{ caller() }}
  </section>
{%- endmacro %}

{% macro stat(label, value, icon_name, tone) -%}
  <div class="card stat">
    <div class="media">{{ tile(icon_name, tone) }}<strong>{{ label }}</strong></div>
    <p class="stat-value">{{ "{:,}".format(value) if value is integer else value }}</p>
    <p class="caption">{{ caller() }}</p>
  </div>
{%- endmacro %}

{% macro illustration(icon_name, tone="primary") -%}
  <svg class="illustration tone-{{ tone }}" width="200" height="150" aria-hidden="true">
    <path class="illustration-ground" d="M22 84C14 44 52 8 100 10c46 2 88 26 84 72-3 40-34 58-82 58-44 0-73-18-80-56Z"/>
    <rect x="114" y="102" width="16" height="26" rx="7" opacity="0.35"/>
    <rect x="134" y="86" width="16" height="42" rx="7" opacity="0.6"/>
    <rect x="154" y="68" width="16" height="60" rx="7"/>
    <path d="M18 30l2.5 6.5L27 39l-6.5 2.5L18 48l-2.5-6.5L9 39l6.5-2.5Z" opacity="0.5"/>
    <circle class="illustration-dot" cx="162" cy="55" r="8"/>
    <rect class="illustration-card" x="34" y="36" width="74" height="92" rx="16"/>
    <g class="illustration-lines">
      <rect x="47" y="98" width="48" height="6" rx="3"/>
      <rect x="56" y="109" width="30" height="6" rx="3"/>
    </g>
    <use href="{{ build_static_url('icons.svg') }}#{{ icon_name }}" x="52" y="49" width="38" height="38"/>
  </svg>
{%- endmacro %}

{# Called with a body, it shows the body as the next step. #}
{% macro empty_state(icon_name, title, text, tone="primary") -%}
  <div class="empty">
    {{ illustration(icon_name, tone) }}
    <h2>{{ title }}</h2>
    <p class="muted">{{ text }}</p>
    {% if caller is defined %}<div class="row">{{ caller() }}</div>{% endif %}
  </div>
{%- endmacro %}
