id: tomato-paste
name: { en: "tomato paste", ja: "トマトペースト" }
aliases: ["tomato concentrate"]
category: dry_goods
