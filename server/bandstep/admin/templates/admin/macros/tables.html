{% import "admin/macros/ui.html" as ui %}

{# The body renders the cells of one of page's items. #}
{% macro paged_table(label, headers, page, has_actions=false) -%}
  <div class="table-scroll" role="region" aria-label="{{ label }}" tabindex="0">
    <table>
      <thead>
        <tr>
          {% for header in headers %}<th scope="col">{{ header }}</th>{% endfor %}
          {% if has_actions %}<th scope="col"><span class="visually-hidden">Actions</span></th>{% endif %}
        </tr>
      </thead>
      <tbody>
        {% for item in page.items %}<tr>{{ caller(item) }}</tr>{% endfor %}
      </tbody>
    </table>
  </div>
  <div class="list-row">
    <p class="caption">{{ "{:,}–{:,} of {:,}".format(page.offset + 1, page.offset + page.items|length, page.total_count) }}</p>
    {% if page.page_count > 1 %}
      <nav class="media" aria-label="Pages">
        {{ page_link(page, page.number - 1, "Previous page", "chevron-back") }}
        <span class="caption">Page {{ page.number }} of {{ page.page_count }}</span>
        {{ page_link(page, page.number + 1, "Next page", "chevron-forward") }}
      </nav>
    {% endif %}
  </div>
{%- endmacro %}

{% macro page_link(page, number, label, icon_name) -%}
  {% if 1 <= number <= page.page_count %}
    <a class="icon-button" href="{{ build_query_string(page=number) }}" aria-label="{{ label }}">{{ ui.icon(icon_name) }}</a>
  {% else %}
    <button type="button" class="icon-button" aria-label="{{ label }}" disabled>{{ ui.icon(icon_name) }}</button>
  {% endif %}
{%- endmacro %}
