- id: italian-cream-soda
  name: Italian Cream Soda
  aliases: [Cremosa, French Soda]
  sourceId: traditional
  tags: [Soda, Creamy, Berry, Sparkling, Kid-friendly]
  glass: Can glass
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: raspberry syrup, amount: 45, unit: ml }
    - { name: soda water, amount: 180, unit: ml, note: Chilled }
    - { name: half-and-half, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: whipped cream, unit: to_taste, note: To top, isOptional: true }
    - { name: raspberries, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Stir the raspberry syrup and soda water together over ice, leaving some room at the top of the glass.
    - Pour the half-and-half onto the highest cube and let it curl down through the red.
    - Crown with whipped cream and the raspberry.
  servingTip: Line up several syrups at a party and let everyone invent a combination.
  info: In spite of its name, this is an American coffeehouse drink built on Italian-style syrups. Always dilute the syrup before the dairy goes in, or the fruit acid will curdle it.
  illustrationSpec:
    colors: ['#FDEBEE', '#F59AB3', '#DE3565']
    texture: creamy
    ice: cubed
    topping: whipped-cream
    garnishes: [raspberry]
    effects: [bubbles, straw]

- id: new-york-egg-cream
  name: New York Egg Cream
  aliases: [Egg Cream, Chocolate Egg Cream]
  sourceId: traditional
  tags: [Soda, Chocolate, Classic, Kid-friendly]
  glass: Pint
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: chocolate syrup, amount: 45, unit: ml }
    - { name: whole milk, amount: 90, unit: ml, note: Very cold }
    - { name: soda water, amount: 210, unit: ml, note: 'Very cold, just opened' }
  steps:
    - Pour the milk into a chilled glass and stand a long spoon in it.
    - Add the soda water in a hard stream, beating with the spoon, until white foam climbs to the rim.
    - Pour the chocolate syrup through one spot in the foam.
    - Stir only at the bottom, with small flicks of the wrist, so that the drink turns brown and the head stays white.
  servingTip: Drink it right away, with a salted pretzel rod; the head lasts only a couple of minutes.
  info: New York's candy store classic contains neither egg nor cream, and nobody has settled why it has the name. Brooklyn loyalists insist on Fox's U-bet syrup.
  illustrationSpec:
    colors: ['#C79D7C', '#8C5A3C']
    texture: creamy
    topping: foam
    effects: [bubbles, straw]

- id: cherry-lime-rickey
  name: Cherry Lime Rickey
  sourceId: traditional
  tags: [Soda, Citrus, Fruity, Sparkling, Kid-friendly]
  glass: Collins
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: cherry syrup, amount: 30, unit: ml }
    - { name: lime, amount: 65, unit: g, note: Halved }
    - { name: soda water, amount: 210, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherries, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Squeeze the lime straight into a tall glass and throw a spent half in after the juice.
    - Add the cherry syrup and jab the shell a few times with a spoon to free its oil.
    - Fill with ice and soda water, stir briefly and top with the cherry.
  servingTip: Make a luncheonette meal of it with a tuna melt and a pickle.
  info: Soda fountains borrowed the Rickey from the saloon and put syrup where the liquor had been. The shell in the glass is traditional and keeps it pleasantly bitter. Around Boston the syrup is raspberry.
  illustrationSpec:
    colors: ['#F9959B', '#D71F3C']
    texture: clear
    ice: cubed
    garnishes: [cherry]
    inclusions: [lime]
    effects: [bubbles, straw]

- id: homemade-ginger-ale
  name: Homemade Ginger Ale
  sourceId: traditional
  tags: [Soda, Spiced, Sparkling, Make ahead, Kid-friendly]
  glass: Highball
  servings: 6
  prepMinutes: 100
  ingredients:
    - { name: ginger, amount: 120, unit: g, note: Scrubbed and chopped }
    - { name: soda water, amount: 1080, unit: ml, note: Chilled }
    - { name: lime juice, amount: 60, unit: ml }
    - { name: sugar, amount: 150, unit: g }
    - { name: water, amount: 360, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lime, amount: 6, unit: piece, note: 'Wedges, to garnish', isOptional: true }
  steps:
    - Simmer the ginger in the water, partly covered, for 25 minutes.
    - Take the pan off the heat, dissolve the sugar in it and steep for 20 minutes.
    - Strain, squeezing the ginger dry, and refrigerate the syrup for 45 minutes before adding the lime juice.
    - For each glass, pour one part syrup and three parts soda water over ice, and add a lime wedge.
  servingTip: Keep the syrup in the refrigerator for up to a week and mix a glass whenever you have dumplings or fried rice.
  info: Simmering mellows ginger from a raw sting to a round warmth, which is the difference between this and ginger beer. There is no need to peel the root, and the skin deepens the color.
  illustrationSpec:
    colors: ['#F8ECBE', '#E8C873']
    texture: cloudy
    ice: cubed
    garnishes: [lime-wedge]
    effects: [bubbles, straw]

- id: vanilla-cream-soda
  name: Vanilla Cream Soda
  sourceId: traditional
  tags: [Soda, Sweet, Sparkling, Make ahead, Kid-friendly]
  glass: Glass mug
  servings: 6
  prepMinutes: 80
  ingredients:
    - { name: vanilla bean, amount: 1, unit: piece, note: Split and scraped }
    - { name: sugar, amount: 180, unit: g }
    - { name: soda water, amount: 1260, unit: ml, note: Chilled }
    - { name: hot water, amount: 180, unit: ml }
    - { name: lemon juice, amount: 10, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Melt a third of the sugar in a deep, dry pan over medium heat for about 5 minutes, until it is the color of honey.
    - Off the heat and at arm's length, add the hot water. The caramel will spit and can burn badly.
    - Add the remaining sugar and the vanilla seeds and pod, and simmer for 2 minutes, until smooth.
    - Cool for 60 minutes, remove the pod and stir in the lemon juice.
    - Share the syrup among ice-filled mugs and stir in the soda water.
  servingTip: A frosted mug and a grilled cheese sandwich are all the company it needs.
  info: There is no cream in cream soda. The impression comes from vanilla, light caramel and very little acid, so resist adding more lemon.
  illustrationSpec:
    colors: ['#F7E2AE', '#E2AE58']
    texture: clear
    ice: cubed
    effects: [bubbles, straw]

- id: dirty-soda
  name: Dirty Soda
  aliases: [Dirty Coke]
  sourceId: traditional
  tags: [Soda, Creamy, Sweet, Modern classic]
  glass: Pint
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: cola, amount: 240, unit: ml, note: 'Diet or regular, chilled' }
    - { name: cream of coconut, amount: 15, unit: ml }
    - { name: lime juice, amount: 10, unit: ml }
    - { name: half-and-half, amount: 30, unit: ml }
    - { name: crushed ice, unit: to_taste, note: Pebble ice if you can get it }
    - { name: lime, amount: 1, unit: piece, note: 'Wedge, to garnish', isOptional: true }
  steps:
    - Beat the cream of coconut and half-and-half together with a fork to make a coconut creamer.
    - Fill a pint glass two-thirds of the way with crushed ice, add the lime juice and pour in the cola.
    - When the fizz settles, stream the creamer over the top and add the lime wedge.
  servingTip: Stir with the straw and drink it within a quarter of an hour, before the cola starts to split the cream.
  info: Drive-through soda shops made this a habit in Utah, where many people drink neither coffee nor alcohol. The best-known order is diet cola with coconut and lime.
  illustrationSpec:
    colors: ['#EED9BF', '#A8703F', '#4A2313']
    texture: creamy
    ice: crushed
    garnishes: [lime-wedge]
    effects: [bubbles, straw]

- id: diabolo-menthe
  name: Diabolo Menthe
  sourceId: traditional
  tags: [Soda, Herbal, Regional, Sparkling, Kid-friendly]
  glass: Highball
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: mint syrup, amount: 15, unit: ml, note: The green bottled kind }
    - { name: lemon-lime soda, amount: 210, unit: ml, note: 'Or clear French limonade, chilled' }
    - { name: ice, unit: to_taste }
    - { name: mint, amount: 1, unit: piece, note: 'Sprig, to garnish', isOptional: true }
  steps:
    - Pour the mint syrup into a tall glass and add just a few cubes of ice.
    - Add the soda from a little height, which is enough to turn the whole glass emerald.
    - Put in a straw and, if you like, the mint sprig.
  servingTip: Bring the syrup in the glass and the soda in its bottle, as a French waiter would.
  info: Generations of French schoolchildren have ordered this at the café, and it lent its name to a 1977 film about growing up. Any syrup makes a diabolo; grenadine is the other favorite.
  illustrationSpec:
    colors: ['#8BE5B0', '#18B26B']
    texture: clear
    ice: cubed
    garnishes: [mint]
    effects: [bubbles, straw]

- id: apfelschorle
  name: Apfelschorle
  aliases: [Apple Spritzer]
  sourceId: traditional
  tags: [Soda, Fruity, Refreshing, Regional, Kid-friendly]
  glass: Pint
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: apple juice, amount: 240, unit: ml, note: 'Preferably cloudy, well chilled' }
    - { name: sparkling mineral water, amount: 210, unit: ml, note: Well chilled }
    - { name: apple, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Turn the bottle of apple juice over a few times to lift the sediment, then pour it into a large glass.
    - Tip the glass as you would for beer and add the mineral water.
    - Leave it unstirred and slot the apple slice onto the rim.
  servingTip: This is the thing to order at the top of a hike, with a soft pretzel.
  info: Germans cut their juice with sparkling water as a matter of course, and every beer garden has this on the menu. It normally comes without ice, so both bottles must be properly cold.
  illustrationSpec:
    colors: ['#F9E9A8', '#EBC55C']
    texture: cloudy
    garnishes: [apple]
    effects: [bubbles]

- id: spezi
  name: Spezi
  aliases: [Cola-Mix]
  sourceId: traditional
  tags: [Soda, Citrus, Regional, Sparkling]
  glass: Pint
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: cola, amount: 210, unit: ml, note: Chilled }
    - { name: orange soda, amount: 210, unit: ml, note: Chilled }
    - { name: lemon, amount: 1, unit: slice }
    - { name: ice, unit: to_taste, isOptional: true }
  steps:
    - Squeeze the lemon slice lightly into a pint glass and drop it in, with a little ice if you want it.
    - Pour in the orange soda first, since it foams less.
    - Follow with the cola and wait for the two to settle into an even, cloudy brown.
  servingTip: Have it with currywurst and fries, or a slab of Leberkäse in a roll.
  info: The name is Bavarian for a buddy, and although it is a brewery's trademark, people use it for any cola and orange mix. European orange soda is tarter than American, so use more lemon with the latter.
  illustrationSpec:
    colors: ['#C06E26', '#7A3612']
    texture: cloudy
    ice: cubed
    inclusions: [lemon]
    effects: [bubbles]

- id: soda-gembira
  name: Soda Gembira
  aliases: [Happy Soda]
  sourceId: traditional
  tags: [Soda, Creamy, Floral, Regional, Kid-friendly]
  glass: Glass mug
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: rose syrup, amount: 22.5, unit: ml, note: Or red cocopandan syrup }
    - { name: sweetened condensed milk, amount: 30, unit: ml }
    - { name: soda water, amount: 210, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
  steps:
    - Spoon the condensed milk into a glass mug and cover it with ice.
    - Drizzle the rose syrup over the cubes so that it lies in a red band on the white.
    - Add the soda water a third at a time, because the milk throws up a tall pink foam.
    - Stir at the table until nothing clings to the bottom.
  servingTip: It puts out the fire of sambal, so pair it with fried chicken or a spicy nasi goreng.
  info: The name means "happy soda" in Indonesian. Food stalls most often use a red coconut and pandan syrup, with rose as the other common choice. Use plain soda water, since a sweet soda would be too much.
  illustrationSpec:
    colors: ['#FCD3DE', '#F2577F', '#FFF1DD']
    texture: creamy
    ice: cubed
    effects: [bubbles, straw]

- id: tarkhuna
  name: Tarkhuna
  aliases: [Tarragon Soda, Tarkhun]
  sourceId: traditional
  tags: [Soda, Herbal, Regional, Sparkling, Green]
  glass: Tumbler
  servings: 4
  prepMinutes: 40
  ingredients:
    - { name: tarragon, amount: 40, unit: g }
    - { name: lemon juice, amount: 75, unit: ml }
    - { name: sparkling mineral water, amount: 780, unit: ml, note: Chilled }
    - { name: sugar, amount: 100, unit: g }
    - { name: water, amount: 180, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: lemon, amount: 4, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Strip the tarragon. Simmer the chopped stalks with the sugar and water for 3 minutes.
    - Stir in the leaves, count 10 seconds and stand the pan in a bowl of cold water for 20 minutes to save their color.
    - Blend the cooled syrup for 20 seconds and strain it through a cloth.
    - Just before serving, add the lemon juice, pour over ice and top with the mineral water and a lemon slice.
  servingTip: Its anise note is very good against salty, cheese-filled khachapuri.
  info: Georgia's tarragon soda is credited to Mitrofan Lagidze, who began making syrups in Kutaisi in the late 1800s. Bottled versions are dyed a vivid green; the fresh one is paler and fades once the lemon goes in.
  illustrationSpec:
    colors: ['#CDEB96', '#72C24B']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [bubbles]

- id: butterscotch-soda
  name: Butterscotch Soda
  aliases: [Butterbeer]
  sourceId: original
  tags: [Soda, Dessert, Creamy, Kid-friendly, Fall]
  glass: Glass mug
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: cream soda, amount: 360, unit: ml, note: Very cold }
    - { name: butterscotch sauce, amount: 45, unit: ml, note: At room temperature }
    - { name: heavy cream, amount: 90, unit: ml, note: Cold }
    - { name: soda water, amount: 120, unit: ml, note: Very cold }
    - { name: salt, unit: to_taste }
  steps:
    - Whisk the heavy cream with a third of the butterscotch sauce and a pinch of salt for 1 minute, until thick but still pourable.
    - Divide the remaining sauce among cold mugs and thin it with the soda water, a spoonful at a time.
    - Add the cream soda, stopping well short of the rim.
    - Slide the butterscotch cream on top, where the bubbles will puff it into a head.
  servingTip: Skip the straws on movie night, because the foam mustache is half the fun.
  info: It looks like a mug of ale and tastes like shortbread and toffee. The salt and plain soda water are what make it possible to finish one.
  illustrationSpec:
    colors: ['#E9AE4F', '#C47A21']
    texture: cloudy
    topping: cream
    toppingColor: '#FBEBCB'
    drizzle: caramel
    effects: [bubbles]

- id: malta-con-leche
  name: Malta con Leche
  aliases: [Malta con Leche Condensada]
  sourceId: traditional
  tags: [Soda, Creamy, Sweet, Regional, Kid-friendly]
  glass: Tumbler
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: malt soda, amount: 240, unit: ml, note: Chilled }
    - { name: sweetened condensed milk, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Put the condensed milk in a tumbler and beat in a little of the malt soda to make a smooth, tan paste.
    - Add the rest slowly while you stir, pausing whenever the foam nears the top.
    - Slip in the ice last, since it would stiffen the milk before it could dissolve.
  servingTip: Treat it as an afternoon snack, with ham croquetas or a few saltines.
  info: A childhood favorite in Cuba and across the Spanish-speaking Caribbean. Malta is brewed from barley and hops but never fermented, and the milk turns its molasses edge into something like a melted malt shake.
  illustrationSpec:
    colors: ['#B27F52', '#74431F']
    texture: creamy
    ice: cubed
    topping: foam
    toppingColor: '#EBD3AE'
    effects: [straw]

- id: doodh-soda
  name: Doodh Soda
  aliases: [Milk Soda]
  sourceId: traditional
  tags: [Soda, Creamy, Regional, Summer, Kid-friendly]
  glass: Highball
  servings: 2
  prepMinutes: 25
  ingredients:
    - { name: whole milk, amount: 270, unit: ml }
    - { name: lemon-lime soda, amount: 270, unit: ml, note: Very cold }
    - { name: rose syrup, amount: 10, unit: ml, isOptional: true }
    - { name: ice, unit: to_taste }
  steps:
    - Put the milk in the freezer for 20 minutes, until it is as cold as it can be without freezing.
    - Tint it with the rose syrup, if using, and pour it over ice in tall glasses.
    - Add the soda to the milk, never the reverse, and stir once.
  servingTip: Mix it at the last moment for iftar, as the pakoras reach the table.
  info: Popular in Punjab on both sides of the border, and especially in Pakistan during Ramadan, this tastes like a light ice cream float. Warm milk or a long wait gives the soda's acid a chance to curdle it.
  illustrationSpec:
    colors: ['#FFF7F5', '#FADFE3']
    texture: creamy
    ice: cubed
    topping: foam
    effects: [bubbles, straw]

- id: homemade-cola
  name: Homemade Cola
  aliases: [Craft Cola]
  sourceId: original
  tags: [Soda, Spiced, Citrus, Sparkling, Make ahead]
  glass: Can glass
  servings: 8
  prepMinutes: 105
  ingredients:
    - { name: orange, amount: 260, unit: g, note: 'Scrubbed, for the zest only' }
    - { name: lime, amount: 130, unit: g, note: Scrubbed }
    - { name: cinnamon stick, amount: 1, unit: piece, note: Broken }
    - { name: lemon, amount: 100, unit: g, note: 'Scrubbed, plus slices to garnish' }
    - { name: coriander seeds, amount: 2, unit: tsp, note: Crushed }
    - { name: nutmeg, amount: 0.25, unit: tsp, note: Grated }
    - { name: dark brown sugar, amount: 240, unit: g }
    - { name: vanilla extract, amount: 1, unit: tsp, note: Alcohol-free }
    - { name: water, amount: 300, unit: ml }
    - { name: soda water, amount: 1680, unit: ml, note: Chilled }
    - { name: ice, unit: to_taste }
  steps:
    - Finely grate the zest of the orange, lime and lemon into a pan. Squeeze the lime and lemon and keep that juice for later.
    - Add the water, cinnamon, coriander and nutmeg to the zest, cover and simmer gently for 20 minutes.
    - Off the heat, stir in the brown sugar until it dissolves, then cool for 60 minutes.
    - Add the vanilla and the saved juice, and strain through a cloth, wringing it out.
    - Mix one part syrup with three to four parts soda water over ice, and garnish with lemon.
  servingTip: The syrup tastes more like cola after a night in the refrigerator, so make it the day before pizza night.
  info: The flavor we call cola is mostly citrus oil, cinnamon and vanilla. With no kola nut or caramel coloring, this one is caffeine-free and amber rather than black.
  illustrationSpec:
    colors: ['#C9853D', '#864417']
    texture: clear
    ice: cubed
    garnishes: [lemon-wheel]
    effects: [bubbles, straw]

- id: celery-soda
  name: Celery Soda
  aliases: [Celery Tonic]
  sourceId: traditional
  tags: [Soda, Herbal, Sparkling, Refreshing]
  glass: Collins
  servings: 4
  prepMinutes: 70
  ingredients:
    - { name: celery seeds, amount: 2, unit: tsp }
    - { name: lemon juice, amount: 45, unit: ml }
    - { name: soda water, amount: 840, unit: ml, note: Chilled }
    - { name: sugar, amount: 100, unit: g }
    - { name: water, amount: 120, unit: ml }
    - { name: ice, unit: to_taste }
    - {
        name: celery,
        amount: 4,
        unit: piece,
        note: 'Pale inner stalks, to garnish',
        isOptional: true,
      }
  steps:
    - Bruise the celery seeds in a mortar without grinding them to powder.
    - Bring the sugar and water to a boil, turn off the heat and add the seeds. Cover and steep for 60 minutes.
    - Strain through a cloth, as the seeds slip through most sieves, and add the lemon juice.
    - Pour the syrup over ice, top with the soda water and use the celery stalks as stirrers.
  servingTip: It exists to go with hot pastrami on rye and a half-sour pickle.
  info: New York delis have stocked Dr. Brown's Cel-Ray for generations, and this is its homemade cousin. Expect something like a peppery, grassy ginger ale. Celery salt is no substitute for the seeds.
  illustrationSpec:
    colors: ['#F2F2C6', '#D8DB8A']
    texture: clear
    ice: cubed
    garnishes: [celery]
    effects: [bubbles]
