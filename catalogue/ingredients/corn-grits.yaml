id: corn-grits
name: { en: "corn grits", ja: "コーングリッツ" }
aliases: ["とうもろこし粉", "コーンミール", "cornmeal"]
category: dry_goods
where:
  en: "With the bread-making supplies in larger supermarkets. Cornstarch is a different thing."
  ja: "大きめのスーパーの製パン材料の棚に。コーンスターチは別物です。"
asOf: "2027-01"
