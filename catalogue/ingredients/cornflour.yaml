id: cornflour
name: { en: "cornflour starch", ja: "コーンスターチ" }
aliases: ["cornstarch", "amido di mais", "とうもろこしでんぷん"]
category: dry_goods
