- id: bandung
  name: Bandung
  aliases: [Sirap Bandung, Air Bandung]
  sourceId: traditional
  tags: [Regional, Floral, Creamy, Sweet, Kid-friendly]
  glass: Glass mug
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: rose syrup, amount: 30, unit: ml }
    - { name: evaporated milk, amount: 60, unit: ml }
    - { name: water, amount: 150, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: grass jelly, amount: 40, unit: g, note: Diced, isOptional: true }
  steps:
    - Dilute the rose syrup with the water in a glass mug.
    - Shake the can of evaporated milk, then stir it in until the red turns bubblegum pink.
    - Spoon in the grass jelly, if you are using it, and fill the mug with ice.
  servingTip: It soothes the chili in nasi lemak or beef rendang.
  info: Despite sharing a name with an Indonesian city, this belongs to Malaysia and Singapore, where it is a fixture of Malay weddings. Evaporated milk gives a faint caramel taste that fresh milk lacks. With the jelly it is called bandung cincau.
  illustrationSpec:
    colors: ['#FDB9CF', '#F67BA5']
    texture: creamy
    ice: cubed
    inclusions: [jelly]
    effects: [straw]

- id: sagot-gulaman
  name: Sago't Gulaman
  aliases: [Sago at Gulaman]
  sourceId: traditional
  tags: [Regional, Sweet, Dessert, Summer]
  glass: Pint
  servings: 4
  prepMinutes: 75
  ingredients:
    - { name: sago, amount: 70, unit: g, note: Small dry pearls }
    - { name: agar, amount: 1, unit: tsp, note: Powder }
    - { name: dark brown sugar, amount: 160, unit: g }
    - { name: pandan leaves, amount: 2, unit: piece, note: Knotted }
    - { name: water, amount: 360, unit: ml, note: For the jelly }
    - { name: water, amount: 900, unit: ml, note: 'Cold, plus more for the sago' }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Whisk the agar and a quarter of the sugar into the water for the jelly. Boil for 2 minutes, pour into a shallow dish and let it set for 45 minutes.
    - Rain the sago into a pot of boiling water and cook for 12 minutes. Cover for 10 minutes off the heat, then drain and rinse.
    - Simmer the remaining sugar with the pandan and a fifth of the cold water for 8 minutes. Cool, and discard the leaves.
    - Cut the jelly into small cubes and share it among the glasses with the sago.
    - Add the syrup, the rest of the water and crushed ice, and stir.
  servingTip: Have it for merienda, the afternoon snack, with fried banana turon or skewered fish balls.
  info: This Filipino street cooler is named for its pearls and its jelly. Agar stays firm in the mouth instead of melting, so the cubes and pearls are a choking risk for young children.
  illustrationSpec:
    colors: ['#D08F45', '#9A5420']
    texture: clear
    ice: crushed
    inclusions: [jelly, sago]
    effects: [straw]

- id: es-cendol
  name: Es Cendol
  aliases: [Es Dawet]
  sourceId: traditional
  tags: [Regional, Dessert, Creamy, Plant-based]
  glass: Tumbler
  servings: 4
  prepMinutes: 60
  ingredients:
    - { name: cendol, amount: 320, unit: g, note: Drained }
    - { name: coconut milk, amount: 400, unit: ml }
    - { name: palm sugar, amount: 150, unit: g, note: 'Dark, chopped' }
    - { name: pandan leaves, amount: 2, unit: piece }
    - { name: salt, amount: 0.25, unit: tsp }
    - { name: water, amount: 360, unit: ml }
    - { name: crushed ice, unit: to_taste }
    - { name: jackfruit, amount: 60, unit: g, note: 'Ripe, diced', isOptional: true }
  steps:
    - Melt the palm sugar in a third of the water and simmer for 5 minutes, until syrupy. Strain it and add the jackfruit.
    - In another pan, heat the coconut milk with the pandan, salt and remaining water, stirring, until the first bubble appears.
    - Remove the pandan and chill both the syrup and the milk for 45 minutes.
    - Layer syrup, cendol and crushed ice in each glass, then pour the coconut milk over the ice.
  servingTip: Show off the three stripes, then stir them together and go at it with a spoon.
  info: The soft green strands are rice flour scented with pandan. West Java calls the drink cendol, and Central Java dawet. The coconut milk should taste clearly salty by itself, or the finished glass will be cloying.
  illustrationSpec:
    colors: ['#FCF8EC', '#F6EBD2', '#E4C48E']
    texture: creamy
    ice: crushed
    inclusions: [cendol]
    effects: [straw]

- id: es-kelapa-muda
  name: Es Kelapa Muda
  aliases: [Es Degan, Young Coconut Ice]
  sourceId: traditional
  tags: [Regional, Tropical, Refreshing, Plant-based, Kid-friendly]
  glass: Jar
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: coconut water, amount: 480, unit: ml }
    - { name: young coconut meat, amount: 120, unit: g }
    - { name: palm sugar syrup, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 2, unit: piece, note: Wedges }
  steps:
    - If the coconut water comes from a fresh nut, strain it to catch splinters of shell.
    - Scrape or slice the coconut meat into long, thin ribbons, trimming off any brown skin.
    - Put the palm sugar syrup in the jars, then the ice and the ribbons, and pour the coconut water over them.
    - Squeeze in the lime just before drinking.
  servingTip: Indonesian beach stalls serve it with grilled fish, and always with a spoon for the ribbons.
  info: The flesh of a properly young coconut is as soft as poached egg white. Frozen packs of the meat and water together are a good shortcut; mature or dried coconut will not do.
  illustrationSpec:
    colors: ['#FAFAF2', '#F1EBD6', '#CF9F5E']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wedge]
    effects: [straw]

- id: suanmeitang
  name: Suanmeitang
  aliases: [Sour Plum Drink, Suan Mei Tang]
  sourceId: traditional
  tags: [Regional, Smoky, Sour, Summer, Make ahead]
  glass: Tumbler
  servings: 6
  prepMinutes: 230
  ingredients:
    - { name: smoked plums, amount: 50, unit: g }
    - { name: dried hawthorn, amount: 35, unit: g, note: Slices }
    - { name: rock sugar, amount: 130, unit: g }
    - { name: dried hibiscus, amount: 5, unit: g }
    - { name: tangerine, amount: 2, unit: piece, note: 'Strips of peel, dried if you have them' }
    - { name: dried osmanthus, amount: 2, unit: tsp }
    - { name: water, amount: 2000, unit: ml }
    - { name: ice, unit: to_taste, isOptional: true }
  steps:
    - Rinse the smoked plums, hawthorn, hibiscus and tangerine peel, and soak them in the water for 30 minutes in a steel or clay pot.
    - Bring to a boil, then simmer with the lid ajar for 45 minutes, until it is as dark as cola.
    - Melt the rock sugar in it, turn off the heat and add most of the osmanthus. Cover for 10 minutes.
    - Strain, let it stop steaming and refrigerate for 2 hours.
    - Pour, over ice if you like, and float the last of the osmanthus on top.
  servingTip: A cold pitcher of it is the classic answer to Sichuan hot pot.
  info: Beijing's old summer drink is sweet, sour and unmistakably smoky. Chinese groceries sell the dry ingredients together in packets, often with a little licorice root. For less smoke, throw away the soaking water and start with fresh.
  illustrationSpec:
    colors: ['#9A3A2C', '#521715']
    texture: clear
    ice: cubed
    effects: [straw]

- id: sujeonggwa
  name: Sujeonggwa
  aliases: [Korean Cinnamon Punch]
  sourceId: traditional
  tags: [Regional, Spiced, After dinner, Winter, Make ahead]
  glass: Tea bowl
  servings: 6
  prepMinutes: 280
  ingredients:
    - { name: cinnamon stick, amount: 35, unit: g, note: Rinsed }
    - { name: ginger, amount: 60, unit: g, note: Peeled and thinly sliced }
    - { name: dried persimmons, amount: 180, unit: g, note: Stems removed }
    - { name: brown sugar, amount: 130, unit: g }
    - { name: water, amount: 1700, unit: ml }
    - { name: pine nuts, amount: 1, unit: tbsp, note: To garnish, isOptional: true }
  steps:
    - Split the water between two pans. Simmer the cinnamon in one and the ginger in the other, covered, for 40 minutes.
    - Strain both into a single pan, add the brown sugar and simmer for 10 minutes.
    - Cool for 30 minutes, then refrigerate for 3 hours.
    - For the last hour, soften the persimmons in a bowl with a ladleful of the punch. Left in the main batch, they would cloud it.
    - Put persimmon in each bowl, pour the cold punch over it and float a few pine nuts.
  servingTip: End a Korean barbecue or a Lunar New Year meal with it, eating the jammy fruit last.
  info: Although it tastes of warm spices, Koreans serve this ice cold, even in winter. Brewing the cinnamon and ginger apart is the traditional way, and it lets you hold back some ginger if it turns out fierce.
  illustrationSpec:
    colors: ['#BC5A2B', '#812D15']
    texture: clear
    dusting: nuts

- id: nam-takrai
  name: Nam Takrai
  aliases: [Lemongrass Cooler]
  sourceId: traditional
  tags: [Regional, Herbal, Refreshing, Make ahead, Kid-friendly]
  glass: Collins
  servings: 4
  prepMinutes: 105
  ingredients:
    - { name: lemongrass, amount: 120, unit: g, note: Plus slim stalks to garnish }
    - { name: pandan leaves, amount: 3, unit: piece }
    - { name: sugar, amount: 65, unit: g }
    - { name: water, amount: 1200, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 4, unit: piece, note: 'Wedges, to garnish', isOptional: true }
  steps:
    - Beat the lemongrass along its length with a pestle until it splits, and cut it to fit your pan. Tie the pandan in a knot.
    - Simmer both in the water, covered, for 10 minutes. Longer cooking drives off the fresh scent.
    - Stir in the sugar and leave the lid on for 25 minutes off the heat.
    - Strain and chill for 60 minutes.
    - Serve over lots of ice, with a lemongrass stalk to stir and lime to squeeze.
  servingTip: Greet guests with it as Thai hotels do, or pour it with a green curry.
  info: It smells of lemon but has no sourness at all, and the pandan adds something like vanilla and warm rice. This is a good use for the tough green tops left over from curry paste.
  illustrationSpec:
    colors: ['#F4F6CB', '#DBE38E']
    texture: clear
    ice: cubed
    garnishes: [lemongrass, lime-wedge]

- id: otai
  name: "'Otai"
  aliases: [Tongan Watermelon Drink]
  sourceId: traditional
  tags: [Regional, Tropical, Creamy, Plant-based, Kid-friendly]
  glass: Jar
  servings: 4
  prepMinutes: 15
  ingredients:
    - {
        name: watermelon,
        amount: 750,
        unit: g,
        note: 'Cold seedless flesh, plus wedges to garnish',
      }
    - { name: coconut milk, amount: 240, unit: ml }
    - { name: pineapple, amount: 180, unit: g, note: Canned and crushed }
    - { name: sugar, amount: 30, unit: g }
    - { name: water, amount: 150, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: shredded coconut, amount: 2, unit: tbsp, note: To garnish, isOptional: true }
  steps:
    - Rake the watermelon into a big bowl with a fork, or grate it coarsely, to get juicy shreds.
    - Whisk the coconut milk with the water and sugar at room temperature, so that its fat does not set in flecks.
    - Stir that into the melon along with the pineapple and a few handfuls of ice.
    - Ladle into jars, sprinkle with the shredded coconut and add a wedge of watermelon.
  servingTip: Make a bucketful for a family barbecue and put out spoons.
  info: Tonga's feast drink is meant to be chewed a little, so leave the blender in the cupboard. Mango takes the watermelon's place when it is in season, and many families abroad add evaporated milk.
  illustrationSpec:
    colors: ['#FDC9C6', '#F67F86']
    texture: speckled
    ice: cubed
    dusting: coconut
    garnishes: [watermelon]
    effects: [straw]

- id: pog-juice
  name: POG Juice
  aliases: [Passion Orange Guava]
  sourceId: traditional
  tags: [Juice, Tropical, Breakfast, Regional, Kid-friendly]
  glass: Highball
  servings: 4
  prepMinutes: 5
  ingredients:
    - { name: passion fruit purée, amount: 90, unit: ml }
    - { name: orange juice, amount: 360, unit: ml, note: Chilled }
    - { name: guava nectar, amount: 480, unit: ml, note: 'Pink, chilled' }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 4, unit: piece, note: 'Wedges, to garnish', isOptional: true }
  steps:
    - Shake the guava nectar in its carton and combine it with the orange juice in a pitcher.
    - Whisk in most of the passion fruit purée, taste, and add the rest if you want more tang.
    - Pour over ice and set an orange wedge on each glass.
  servingTip: Put it on the breakfast table with macadamia pancakes or Portuguese sausage and eggs.
  info: The initials stand for passion fruit, orange and guava, a blend first sold by a Maui dairy in the 1970s. Its cardboard caps gave the playground game of pogs its name. With sweetened passion fruit juice, use equal parts of all three.
  illustrationSpec:
    colors: ['#FEB877', '#F98365']
    texture: cloudy
    ice: cubed
    garnishes: [orange-wedge]
    effects: [straw]
