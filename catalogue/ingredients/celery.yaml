id: celery
name: { en: "celery", ja: "セロリ" }
category: produce
