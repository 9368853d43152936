id: rice-vinegar
name: { en: "rice vinegar", ja: "米酢" }
aliases: ["こめず", "よねず"]
category: seasonings
where:
  en: "Any supermarket. Choose pure rice vinegar (純米酢), never seasoned sushi vinegar."
  ja: "スーパーの酢の売り場に。すし酢などの調味酢ではなく、純米酢を選びます。"
asOf: "2027-01"
