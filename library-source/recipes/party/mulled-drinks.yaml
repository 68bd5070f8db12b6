- id: mulled-wine
  name: Mulled Wine
  aliases: [Glühwein, Vin Chaud]
  sourceId: traditional
  tags: [Hot, Spiced, Holiday, Classic, Winter]
  glass: Glass mug
  servings: 5
  prepMinutes: 30
  ingredients:
    - { name: red wine, amount: 750, unit: ml, note: Fruity and unoaked }
    - { name: orange, amount: 250, unit: g, note: Plus wheels to garnish }
    - { name: cinnamon stick, amount: 2, unit: piece }
    - { name: cloves, amount: 6, unit: piece }
    - { name: star anise, amount: 2, unit: piece }
    - { name: sugar, amount: 60, unit: g }
    - { name: water, amount: 120, unit: ml }
    - { name: brandy, amount: 60, unit: ml, isOptional: true }
  steps:
    - Pare a few strips of peel from the orange into a saucepan and squeeze in its juice.
    - Add the water, sugar, cinnamon, cloves and star anise and boil for 6 minutes, to a thin, fragrant syrup.
    - Turn the heat to low, pour in the wine and hold it at about 70°C (160°F) for 15 minutes, steaming but never bubbling.
    - Add the brandy, ladle into warmed mugs and garnish with fresh orange wheels and the whole spices.
  servingTip: Strain it into a slow cooker set to warm for a party, and put gingerbread close by.
  info: Spices need a boil and wine is spoiled by one, so the syrup is made first. Whole orange slices left stewing in the pot are the usual cause of a bitter batch.
  illustrationSpec:
    colors: ['#9E1F3B', '#5B0D24']
    texture: clear
    garnishes: [orange-wheel, cinnamon-stick, star-anise]
    effects: [steam]

- id: glogg
  name: Gløgg
  aliases: [Scandinavian Mulled Wine]
  sourceId: traditional
  tags: [Hot, Spiced, Holiday, Regional, Make ahead]
  glass: Tea glass
  servings: 10
  prepMinutes: 265
  ingredients:
    - { name: red wine, amount: 750, unit: ml }
    - { name: port, amount: 300, unit: ml }
    - { name: aquavit, amount: 150, unit: ml }
    - { name: cardamom pods, amount: 10, unit: piece, note: Cracked }
    - { name: cinnamon stick, amount: 2, unit: piece }
    - { name: cloves, amount: 8, unit: piece }
    - { name: ginger, amount: 15, unit: g, note: Sliced }
    - { name: orange, amount: 1, unit: piece, note: 'Peel only, plus twists to garnish' }
    - { name: sugar, amount: 80, unit: g }
    - { name: raisins, amount: 90, unit: g }
    - { name: almonds, amount: 60, unit: g, note: Blanched and slivered }
  steps:
    - Put the raisins in a jar with the aquavit to plump.
    - Warm the wine with the sugar, cardamom, cinnamon, cloves, ginger and orange peel until it steams.
    - Cover and leave off the heat for 4 hours, then strain.
    - Add the port and the raisins with their aquavit and reheat to 70°C (160°F), keeping the pan clear of open flames.
    - Put some almonds in each small glass, ladle in the gløgg with its share of raisins and add an orange twist.
  servingTip: Give everyone a teaspoon for the fruit and nuts, and pass æbleskiver or thin ginger cookies.
  info: Spelled glögg in Sweden, Scandinavia's Advent drink is stronger and sweeter than other mulled wines, with cardamom in the lead. The strained wine keeps for a week in the refrigerator. Rum or vodka can replace the aquavit.
  illustrationSpec:
    colors: ['#8C1A36', '#4C0B20']
    texture: clear
    dusting: nuts
    garnishes: [orange-twist]
    effects: [steam]

- id: wassail
  name: Wassail
  sourceId: traditional
  tags: [Hot, Punch, Spiced, Holiday, Winter]
  glass: Punch bowl
  servings: 10
  prepMinutes: 65
  ingredients:
    - { name: hard cider, amount: 1500, unit: ml, note: Dry }
    - { name: apple, amount: 500, unit: g, note: Small ones }
    - { name: oloroso sherry, amount: 240, unit: ml }
    - { name: apple cider, amount: 360, unit: ml }
    - { name: brown sugar, amount: 90, unit: g }
    - { name: cinnamon stick, amount: 2, unit: piece }
    - { name: allspice berries, amount: 6, unit: piece }
    - { name: ground ginger, amount: 0.5, unit: tsp }
    - { name: nutmeg, amount: 0.5, unit: tsp }
  steps:
    - Core the apples, score them around the middle and pack them with the brown sugar in a baking dish.
    - Roast at 180°C (350°F) for 45 minutes, until the flesh puffs out of the skins.
    - Meanwhile, warm both ciders with the cinnamon, allspice, ginger and nutmeg for 20 minutes, staying below a simmer.
    - Rinse the caramel from the baking dish with the sherry and add it to the pot.
    - Pour into a warmed heatproof bowl, slide in the apples and ladle a little soft fruit into each cup.
  servingTip: Serve it to carolers or on Twelfth Night; the reply to the toast "Wassail!" is "Drinkhail!"
  info: The word comes from an old greeting meaning be in good health. In England's cider counties, people still carry a bowl to the orchard in January and sing to the trees. Elsewhere it was made with ale.
  illustrationSpec:
    colors: ['#E5A44C', '#B56824']
    texture: cloudy
    garnishes: [cinnamon-stick]
    inclusions: [apple]
    effects: [steam]

- id: smoking-bishop
  name: Smoking Bishop
  sourceId: traditional
  tags: [Hot, Punch, Holiday, Citrus, Classic]
  glass: Irish coffee glass
  servings: 8
  prepMinutes: 100
  ingredients:
    - { name: ruby port, amount: 750, unit: ml }
    - { name: orange, amount: 600, unit: g, note: Plus wheels to garnish }
    - { name: cloves, amount: 15, unit: piece }
    - { name: lemon juice, amount: 30, unit: ml }
    - { name: demerara sugar, amount: 40, unit: g }
    - { name: ginger, amount: 10, unit: g, note: Sliced }
    - { name: water, amount: 360, unit: ml }
    - { name: nutmeg, unit: to_taste, note: To garnish, isOptional: true }
  steps:
    - Stud the oranges with the cloves and roast at 175°C (350°F) for 1 hour, until patched with brown.
    - Simmer the water, sugar and ginger for 5 minutes, then add the port and the whole oranges.
    - Cover and keep over the lowest heat for 20 minutes.
    - Lift out the oranges, halve them with care, as they spurt, and press their juice back in through a sieve.
    - Add the lemon juice, warm until vapor curls off the top and serve with orange wheels and grated nutmeg.
  servingTip: Bring it out late on Christmas Day with Stilton and mince pies.
  info: The reformed Scrooge promises Bob Cratchit a bowl of this at the end of A Christmas Carol. Roasting gives the oranges a marmalade flavor. If you can get bitter Seville oranges, use them and leave out the lemon.
  illustrationSpec:
    colors: ['#9B2440', '#581130']
    texture: cloudy
    dusting: nutmeg
    garnishes: [orange-wheel]
    effects: [steam]

- id: quentao
  name: Quentão
  sourceId: traditional
  tags: [Hot, Spicy, Regional, Winter]
  glass: Small glass
  servings: 10
  prepMinutes: 35
  ingredients:
    - { name: cachaça, amount: 480, unit: ml }
    - { name: ginger, amount: 70, unit: g, note: Thinly sliced }
    - { name: sugar, amount: 220, unit: g }
    - { name: cinnamon stick, amount: 3, unit: piece }
    - { name: cloves, amount: 8, unit: piece }
    - { name: orange, amount: 1, unit: piece, note: Peel only }
    - { name: water, amount: 780, unit: ml }
    - { name: lime, amount: 1, unit: piece, note: In thin wheels }
  steps:
    - Melt the sugar in a deep, heavy pot over medium heat for about 7 minutes, until it is the color of a copper coin.
    - Stir in the ginger, cinnamon, cloves and orange peel, then add the water at arm's length, because the caramel will spit.
    - Simmer for 15 minutes, until the hardened sugar has dissolved again.
    - Turn off the burner before pouring in the cachaça, whose vapor can ignite, then warm on low for 5 minutes.
    - Strain into small heatproof cups and add a lime wheel to each.
  servingTip: Drink it around a bonfire with corn cake and peanut brittle.
  info: The name means big hot one, and it warms Brazil's June festivals, which fall in the southern winter. This is the São Paulo style; in the far south of the country the same word gets you mulled wine.
  illustrationSpec:
    colors: ['#DE9A3C', '#A95C1A']
    texture: clear
    garnishes: [lime-wheel]
    effects: [steam]

- id: grzane-piwo
  name: Grzane Piwo
  aliases: [Mulled Beer]
  sourceId: traditional
  tags: [Hot, Spiced, Regional, Low alcohol, Winter]
  glass: Glass mug
  servings: 4
  prepMinutes: 25
  ingredients:
    - { name: lager, amount: 1000, unit: ml, note: Malty rather than hoppy }
    - { name: honey, amount: 3, unit: tbsp }
    - { name: raspberry syrup, amount: 45, unit: ml }
    - { name: cloves, amount: 6, unit: piece }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: ginger, amount: 10, unit: g, note: Sliced }
    - { name: orange, amount: 4, unit: slice }
  steps:
    - Pour the lager into a tall pot and let it lose its head for 10 minutes.
    - Add the cloves, cinnamon and ginger and heat slowly for 10 minutes, to no more than 60°C (140°F).
    - Take it off the heat and stir in the honey, expecting a fresh surge of foam.
    - Put raspberry syrup and an orange slice in each mug and strain the beer over them.
  servingTip: Have it after a day in the snow with grilled smoked cheese and cranberry jam, as they do in Zakopane.
  info: Polish pubs offer hot beer all winter, and it tastes something like liquid gingerbread. Heat exaggerates hops, so an IPA or a moment of boiling will make it too bitter to drink.
  illustrationSpec:
    colors: ['#EBA63E', '#C9542F']
    texture: clear
    topping: foam
    garnishes: [orange-wheel]
    effects: [steam]

- id: krupnik
  name: Krupnik
  sourceId: traditional
  tags: [Hot, Sweet, Regional, After dinner, Holiday]
  glass: Small glass
  servings: 14
  prepMinutes: 60
  ingredients:
    - { name: vodka, amount: 500, unit: ml }
    - { name: honey, amount: 210, unit: ml }
    - { name: vanilla bean, amount: 0.5, unit: piece, note: Split }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: cloves, amount: 4, unit: piece }
    - { name: allspice berries, amount: 5, unit: piece }
    - { name: lemon, amount: 1, unit: piece, note: 'Peel only, plus twists to garnish' }
    - { name: water, amount: 240, unit: ml }
  steps:
    - Simmer the vanilla, cinnamon, cloves, allspice and lemon peel in the water, covered, for 10 minutes.
    - Add the honey, bring it back to a bubble and skim off the foam that rises.
    - Move the pan well away from the stove, wait 10 minutes and stir in the vodka. Cover and infuse for 30 minutes.
    - Strain through cheesecloth and rewarm gently to 55°C (130°F), with no flame near the vapor.
    - Serve in very small glasses with a lemon twist.
  servingTip: Sip it hot at the end of Christmas Eve supper, with poppy seed cake.
  info: Poland and Lithuania share this honey liqueur, which confusingly has the same name as a Polish barley soup. Whatever is left can be bottled; it clears and mellows over a few months and is then good cold.
  illustrationSpec:
    colors: ['#F6C957', '#DD9722']
    texture: clear
    garnishes: [lemon-twist]
    effects: [steam]

- id: hot-apple-cider
  name: Hot Apple Cider
  aliases: [Mulled Cider]
  sourceId: traditional
  tags: [Hot, Zero proof, Spiced, Fall, Kid-friendly]
  glass: Glass mug
  servings: 8
  prepMinutes: 40
  ingredients:
    - { name: apple cider, amount: 1900, unit: ml }
    - { name: cinnamon stick, amount: 3, unit: piece, note: Plus more to garnish }
    - { name: cloves, amount: 8, unit: piece }
    - { name: allspice berries, amount: 8, unit: piece }
    - { name: coriander seeds, amount: 0.5, unit: tsp }
    - { name: orange, amount: 1, unit: piece, note: Peel only }
    - { name: apple, amount: 8, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Break up the cinnamon and toast it with the cloves, allspice and coriander in a large dry pot for 2 minutes.
    - Pour in the cider, add the orange peel and bring it to the edge of a simmer.
    - Keep it on low, partly covered, for 30 minutes, skimming off any brown froth.
    - Strain into mugs and garnish each with an apple slice and a cinnamon stick.
  servingTip: Start it shortly before guests arrive, so that the smell meets them at the door.
  info: In North America cider means fresh, unfiltered apple juice, and it needs no added sugar. If the pot will stay warm all afternoon, take the spices out after the first hour, before clove is all that you can taste.
  illustrationSpec:
    colors: ['#E8A94F', '#BE6F26']
    texture: cloudy
    garnishes: [apple, cinnamon-stick]
    effects: [steam]

- id: kinderpunsch
  name: Kinderpunsch
  sourceId: traditional
  tags: [Hot, Punch, Zero proof, Holiday, Kid-friendly]
  glass: Mug
  servings: 6
  prepMinutes: 25
  ingredients:
    - { name: apple juice, amount: 480, unit: ml }
    - { name: dried hibiscus, amount: 8, unit: g }
    - { name: orange juice, amount: 240, unit: ml }
    - { name: grape juice, amount: 240, unit: ml }
    - { name: cinnamon stick, amount: 2, unit: piece, note: Plus more to garnish }
    - { name: cloves, amount: 3, unit: piece }
    - { name: water, amount: 480, unit: ml }
    - { name: honey, amount: 1, unit: tbsp, isOptional: true }
    - { name: orange, amount: 6, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Boil the water with the cinnamon and cloves, add the hibiscus and steep off the heat for 8 minutes, until ruby red.
    - Pour in the apple, orange and grape juices and warm over low heat for 10 minutes.
    - Taste, adding the honey if it is too tart for your audience.
    - Strain into mugs, add an orange wheel and a cinnamon stick, and let it cool for a few minutes before children drink it.
  servingTip: Take a thermos of it to see the holiday lights, with a bag of lebkuchen.
  info: Glühwein stalls at German Christmas markets usually keep a second kettle of this for children and drivers. Bags of red fruit tea, which are mostly hibiscus and rose hip, are what a German kitchen would use.
  illustrationSpec:
    colors: ['#CF3A4A', '#8F1832']
    texture: cloudy
    garnishes: [orange-wheel, cinnamon-stick]
    effects: [steam]

- id: ponche-navideno
  name: Ponche Navideño
  sourceId: traditional
  tags: [Hot, Punch, Zero proof, Holiday, Regional]
  glass: Glass mug
  servings: 12
  prepMinutes: 60
  ingredients:
    - { name: guava, amount: 400, unit: g, note: Quartered }
    - { name: apple, amount: 300, unit: g, note: Cored and cut in chunks }
    - { name: panela, amount: 250, unit: g, note: Sold in Mexico as piloncillo }
    - { name: pear, amount: 170, unit: g, note: Cored and cut in chunks }
    - { name: prunes, amount: 100, unit: g }
    - { name: tamarind paste, amount: 45, unit: g }
    - { name: dried hibiscus, amount: 15, unit: g }
    - { name: cinnamon stick, amount: 3, unit: piece }
    - { name: water, amount: 3000, unit: ml }
  steps:
    - Boil the water in a stockpot with the panela, cinnamon and hibiscus for 12 minutes, until the panela has melted.
    - Skim out the hibiscus with a slotted spoon and whisk in the tamarind.
    - Add the apple, pear and prunes and simmer for 15 minutes.
    - Add the guavas, which fall apart if they go in sooner, and cook gently for 15 minutes more.
    - Ladle into mugs with a generous helping of fruit.
  servingTip: Serve it with spoons and tamales; adults may ask for theirs con piquete, with a sting of rum or tequila.
  info: The smell of guava and cinnamon fills Mexican homes during the December posadas. If a Mexican grocery has tejocotes, the small yellow hawthorn fruit, and sticks of sugarcane, add both with the apples.
  illustrationSpec:
    colors: ['#CB5B36', '#8E2A22']
    texture: clear
    garnishes: [cinnamon-stick]
    inclusions: [apple]
    effects: [steam]

- id: sbiten
  name: Sbiten
  sourceId: traditional
  tags: [Hot, Zero proof, Spiced, Regional, Winter]
  glass: Tea glass
  servings: 6
  prepMinutes: 40
  ingredients:
    - { name: honey, amount: 120, unit: ml, note: 'A dark kind, such as buckwheat' }
    - { name: ginger, amount: 20, unit: g, note: Sliced }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: cloves, amount: 5, unit: piece }
    - { name: black peppercorns, amount: 6, unit: piece }
    - { name: dried mint, amount: 2, unit: tsp }
    - { name: water, amount: 1200, unit: ml }
    - { name: lemon, amount: 6, unit: slice, note: 'Wheels, to garnish', isOptional: true }
  steps:
    - Let half of the honey bubble in a deep saucepan for 2 minutes, until it smells like toffee.
    - Add the water carefully, then the ginger, cinnamon, cloves and peppercorns, and simmer for 15 minutes, skimming.
    - Off the heat, stir in the mint and the remaining honey, cover and leave for 15 minutes.
    - Reheat without boiling and strain into tea glasses, each with a lemon wheel.
  servingTip: Pour it with blini or spiced honey cookies after an hour of skating.
  info: Before tea became cheap, Russian street vendors sold sbiten from metal urns all winter long. Cooking half of the honey gives depth, and adding the rest at the end keeps its floral scent.
  illustrationSpec:
    colors: ['#E9B348', '#BF7A1E']
    texture: clear
    garnishes: [lemon-wheel]
    effects: [steam]

- id: white-mulled-wine
  name: White Mulled Wine
  sourceId: traditional
  tags: [Hot, Floral, Spiced, Holiday, Winter]
  glass: Irish coffee glass
  servings: 6
  prepMinutes: 25
  ingredients:
    - { name: white wine, amount: 750, unit: ml, note: Pinot Blanc or Riesling }
    - { name: apple juice, amount: 300, unit: ml }
    - { name: elderflower cordial, amount: 60, unit: ml }
    - { name: cardamom pods, amount: 4, unit: piece, note: Cracked }
    - { name: star anise, amount: 1, unit: piece }
    - { name: ginger, amount: 10, unit: g, note: Sliced }
    - { name: apple, amount: 100, unit: g, note: Thinly sliced }
    - { name: rosemary, amount: 6, unit: piece, note: 'Small sprigs, to garnish', isOptional: true }
  steps:
    - Simmer the apple juice with the cardamom, star anise and ginger, covered, for 8 minutes.
    - Add the wine and the apple slices and warm on low for 10 minutes, to about 65°C (150°F).
    - Stir in the elderflower cordial off the heat, so that its scent survives.
    - Ladle into heatproof glasses with some apple, leaving the spices behind, and add a rosemary sprig.
  servingTip: It is better than red with fondue or raclette, and kinder to a pale carpet.
  info: White Glühwein is a specialty of Germany's wine regions, lighter and sharper than the red. Clove would flatten it, so the spices here are the bright ones. Warmth makes acidity stand out; add more cordial if your wine is very dry.
  illustrationSpec:
    colors: ['#FAEDB0', '#EDCF6C']
    texture: clear
    garnishes: [rosemary]
    inclusions: [apple]
    effects: [steam]

- id: caribou
  name: Caribou
  sourceId: traditional
  tags: [Hot, Sweet, Regional, Winter]
  glass: Tea glass
  servings: 10
  prepMinutes: 18
  ingredients:
    - { name: red wine, amount: 750, unit: ml }
    - { name: Canadian whisky, amount: 180, unit: ml }
    - { name: maple syrup, amount: 75, unit: ml }
    - { name: port, amount: 180, unit: ml }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: orange, amount: 1, unit: piece, note: 'Twists, to garnish', isOptional: true }
  steps:
    - Put the wine, port, maple syrup and cinnamon stick in a saucepan and stir to lift the syrup off the bottom.
    - Heat on medium-low for 12 minutes, until the first wisps of steam appear.
    - Take the pan off the stove and add the whisky.
    - Pour short servings with an orange twist, or funnel it into a preheated thermos.
  servingTip: Take it outdoors in small doses, with maple taffy or a slice of tourtière.
  info: This is the fuel of Quebec City's winter carnival, where it is also drunk cold from glasses made of ice and from hollow plastic canes. It is barely spiced and a good deal stronger than mulled wine.
  illustrationSpec:
    colors: ['#A52E36', '#621420']
    texture: clear
    garnishes: [orange-twist]
    effects: [steam]
