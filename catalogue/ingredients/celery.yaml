id: celery
name: { en: "celery", ja: "セロリ" }
category: produce
where:
  en: "Any supermarket, by the stalk, all year."
  ja: "一年中、スーパーで1本から買えます。"
asOf: "2027-01"
